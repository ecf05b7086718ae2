import * as v from 'valibot';

/**
 * One kind of local record. It is stored as `{schemaVersion, value}`.
 *
 * @typedef {object} RecordDefinition
 * @property {string} key The storage key.
 * @property {string} label What messages to the player call the record.
 * @property {object} schema The valibot schema of the current value.
 * @property {unknown} defaultValue
 * @property {((value: unknown) => unknown)[]} migrations Append-only. The function at index N converts version N + 1 to version N + 2.
 */

const envelopeSchema = v.object({schemaVersion: v.pipe(v.number(), v.integer(), v.minValue(1)), value: v.unknown()});

function getSchemaVersion(definition) {
    return definition.migrations.length + 1;
}

export function encodeRecord(definition, value) {
    return {schemaVersion: getSchemaVersion(definition), value};
}

/**
 * Migrates and validates `storedRecord`, which is null when nothing is stored.
 *
 * @returns {{status: 'ready', value: unknown} | {status: 'unreadable' | 'newer'}}
 */
export function decodeRecord(definition, storedRecord) {
    if (storedRecord === null) {
        return {status: 'ready', value: definition.defaultValue};
    }

    if (!v.is(envelopeSchema, storedRecord)) {
        return {status: 'unreadable'};
    }

    if (storedRecord.schemaVersion > getSchemaVersion(definition)) {
        return {status: 'newer'};
    }

    const pendingMigrations = definition.migrations.slice(storedRecord.schemaVersion - 1);
    const value = pendingMigrations.reduce((currentValue, migrateValue) => migrateValue(currentValue), storedRecord.value);

    return v.is(definition.schema, value) ? {status: 'ready', value} : {status: 'unreadable'};
}
