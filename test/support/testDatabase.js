import {randomBytes} from 'node:crypto';
import pg from 'pg';
import {runWithClient} from '../../server/database/connection.js';

const REMEDY = 'Start PostgreSQL and set DATABASE_URL to a role that can create databases and roles.';

function runAdminQuery(sql) {
    return runWithClient(process.env.DATABASE_URL, (client) => client.query(sql));
}

/** Creates an empty database on the server at DATABASE_URL, with a connected `client`. `drop()` removes it and its role. */
export async function createTestDatabase() {
    if (!process.env.DATABASE_URL) {
        throw new Error(`DATABASE_URL is not set. ${REMEDY}`);
    }

    const databaseName = `lanecall_test_${randomBytes(8).toString('hex')}`;
    const roleName = `${databaseName}_reader`;
    const url = Object.assign(new URL(process.env.DATABASE_URL), {pathname: `/${databaseName}`}).href;

    await runAdminQuery(`CREATE DATABASE ${databaseName}`);
    const client = new pg.Client(url);
    await client.connect();

    return {
        url,
        client,

        /** Returns the URL of a new role with the privileges that docs/deployment.md gives the feed server. Call it before the first publish. */
        async createReadOnlyUrl() {
            const password = randomBytes(16).toString('hex');
            await client.query(`CREATE ROLE ${roleName} LOGIN PASSWORD '${password}'`);
            await client.query(`ALTER DEFAULT PRIVILEGES GRANT SELECT ON TABLES TO ${roleName}`);

            const readOnlyUrl = new URL(url);
            readOnlyUrl.searchParams.set('user', roleName);
            readOnlyUrl.searchParams.set('password', password);

            return readOnlyUrl.href;
        },

        async countBlockedSessions() {
            const {rowCount} = await runAdminQuery(`SELECT FROM pg_stat_activity WHERE datname = '${databaseName}' AND wait_event_type = 'Lock'`);

            return rowCount;
        },

        async drop() {
            await client.end();
            await runAdminQuery(`DROP DATABASE ${databaseName} WITH (FORCE)`);
            await runAdminQuery(`DROP ROLE IF EXISTS ${roleName}`);
        },
    };
}
