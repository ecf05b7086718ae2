import * as v from 'valibot';

/** @type {import('../records/recordFormat.js').RecordDefinition} The value is the list of starred hero ids. */
export const starredHeroesRecord = {
    key: 'starredHeroes',
    label: 'starred heroes',
    schema: v.array(v.string()),
    defaultValue: [],
    migrations: [],
};
