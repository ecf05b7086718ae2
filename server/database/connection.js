import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;
const POOL_QUERY_TIMEOUT_MS = 5000;
const UNDEFINED_TABLE_CODE = '42P01';

// An `@` after the host means that the password has an unescaped `/`, `?` or `#`. The driver would read a part of that
// password as the host or the database name, and print it in its errors.
const DATABASE_URL_PATTERN = /^postgres(ql)?:\/\/[^/?#]*([/?][^@#]*)?$/;
const DATABASE_URL_FORMAT = 'postgres://USER:PASSWORD@HOST:PORT/DATABASE';

function isValidDatabaseUrl(databaseUrl) {
    // The URL of a Unix socket can have a user and no host, which the driver accepts and the URL standard does not.
    return DATABASE_URL_PATTERN.test(databaseUrl) && URL.canParse(databaseUrl.replace('@/', '@localhost/'));
}

/** Returns DATABASE_URL from `environment`. An error never includes the value, which can hold a password. */
export function readDatabaseUrl(environment) {
    const databaseUrl = environment.DATABASE_URL?.trim();

    if (!databaseUrl) {
        throw new Error(`DATABASE_URL is not set. Set it to ${DATABASE_URL_FORMAT}`);
    }

    if (!isValidDatabaseUrl(databaseUrl)) {
        throw new Error(`DATABASE_URL must have the form ${DATABASE_URL_FORMAT}, with any @, /, ? or # in a value percent-encoded`);
    }

    return databaseUrl;
}

/** Returns one line about `error`. When a host name has several addresses, Node's connection error has only a code. */
export function describeDatabaseError(error) {
    return error.message || error.code;
}

/** Returns the rows of `query`, or none when the schema does not exist yet. The first publish creates it. */
export async function selectIfMigrated(database, query) {
    try {
        return (await database.query(query)).rows;
    } catch (error) {
        if (error.code === UNDEFINED_TABLE_CODE) {
            return [];
        }

        throw error;
    }
}

/** Throws unless the role of `client` can activate a release or, before the first publish, create the schema. */
export async function assertWritable(client) {
    const {rows} = await client.query(
        "SELECT coalesce(has_table_privilege(to_regclass('active_release'), 'UPDATE'), has_schema_privilege('public', 'CREATE')) AS is_writable",
    );

    if (!rows[0].is_writable) {
        throw new Error("The role in DATABASE_URL cannot write to this database. Use the editor's role, not the feed server's.");
    }
}

// An `error` event without a listener ends the process. Ignoring it is safe: a pool discards the connection, and a client rejects its next query.
function ignoreConnectionError() {}

/** Returns the feed server's pool. Its timeouts also end a query whose packets are dropped. */
export function createPool(databaseUrl) {
    const pool = new pg.Pool({
        connectionString: databaseUrl,
        application_name: 'lanecall-server',
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
        query_timeout: POOL_QUERY_TIMEOUT_MS,
    });

    return pool.on('error', ignoreConnectionError);
}

/** Calls `operation` with a connected client, closes the client, and returns the operation's result. */
export async function runWithClient(databaseUrl, operation) {
    let client;

    try {
        client = new pg.Client({connectionString: databaseUrl, application_name: 'lanecall-content', connectionTimeoutMillis: CONNECTION_TIMEOUT_MS});
        client.on('error', ignoreConnectionError);
        await client.connect();
    } catch (error) {
        await client?.end();
        throw new Error(`Cannot connect to PostgreSQL at DATABASE_URL: ${describeDatabaseError(error)}. Check the URL and that the server is running.`);
    }

    try {
        return await operation(client);
    } finally {
        await client.end();
    }
}
