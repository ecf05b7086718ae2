import {assertWritable} from './connection.js';

/**
 * Runs `operation` in a transaction on `client`, after every earlier publish, rollback and prune has ended.
 * The lock does not block the feed servers, which only read.
 */
export async function runExclusiveTransaction(client, operation) {
    await assertWritable(client);
    await client.query('BEGIN');

    try {
        // Releases the lock when the editor's computer loses its connection without closing it.
        await client.query("SET LOCAL idle_in_transaction_session_timeout = '60s'");
        await client.query('LOCK TABLE active_release IN EXCLUSIVE MODE');

        const result = await operation();
        await client.query('COMMIT');

        return result;
    } catch (error) {
        // ROLLBACK fails only on a lost connection, which also rolls back. `error` names the cause.
        await client.query('ROLLBACK').catch(() => {});
        throw error;
    }
}
