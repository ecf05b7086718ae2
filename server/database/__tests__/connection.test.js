import {randomUUID} from 'node:crypto';
import {describeDatabaseError, readDatabaseUrl} from '../connection.js';

const password = randomUUID();

test.each([
    `postgres://editor:${password}@database.example:5432/feed`,
    `postgresql://editor:${password}%23%2F@database.example/feed?sslmode=verify-full`,
    'postgres://editor@/feed?host=/var/run/postgresql',
    'postgres:///feed?host=/var/run/postgresql',
])('accepts a valid DATABASE_URL (%#)', (databaseUrl) => {
    expect(readDatabaseUrl({DATABASE_URL: databaseUrl})).toBe(databaseUrl);
});

test.each([
    ['no scheme', `editor:${password}@database.example/feed`],
    ['an invalid port', `postgres://editor:${password}@database.example:54x/feed`],
    ['keyword syntax', `host=database.example password=${password}`],
    ['a slash in the password', `postgres://editor:12/${password}@database.example/feed`],
    ['a question mark in the password', `postgres://editor:12?${password}@database.example/feed`],
    ['a number sign in the password', `postgres://editor:12#${password}@database.example/feed`],
])('rejects a DATABASE_URL with %s without repeating the password', (description, databaseUrl) => {
    expect(() => readDatabaseUrl({DATABASE_URL: databaseUrl})).toThrow(/^DATABASE_URL must have the form/);
    expect(() => readDatabaseUrl({DATABASE_URL: databaseUrl})).not.toThrow(password);
});

test('describes a connection error that has no message by its code', () => {
    expect(describeDatabaseError(Object.assign(new AggregateError([]), {code: 'ECONNREFUSED'}))).toBe('ECONNREFUSED');
});
