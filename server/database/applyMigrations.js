import {fileURLToPath} from 'node:url';
import {runner} from 'node-pg-migrate';
import {assertWritable} from './connection.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('migrations', import.meta.url));

/** Applies the pending files of migrations/ in one transaction and returns their names. Never edit an applied file: add the next number. */
export async function applyMigrations(client) {
    await assertWritable(client);

    const migrations = await runner({
        dbClient: client,
        dir: MIGRATIONS_DIRECTORY,
        direction: 'up',
        migrationsTable: 'schema_migrations',
        singleTransaction: true,
        advisoryLockMode: 'wait',
        log: () => {},
    });

    return migrations.map((migration) => migration.name);
}
