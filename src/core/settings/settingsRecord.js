import * as v from 'valibot';

/** @type {import('../records/recordFormat.js').RecordDefinition} */
export const settingsRecord = {
    key: 'settings',
    label: 'settings',
    schema: v.object({theme: v.picklist(['dark', 'light', 'system'])}),
    defaultValue: {theme: 'dark'},
    migrations: [],
};
