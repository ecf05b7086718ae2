import {del, get, keys, set, values} from 'idb-keyval';

/**
 * Keeps values in an IndexedDB object store as JSON text, so that they lose what a JSON file on the phone loses.
 *
 * @returns {import('#core/ports.js').Storage}
 */
export function createBrowserStorage(store) {
    return {
        get: async (key) => JSON.parse((await get(key, store)) ?? 'null'),
        set: (key, value) => set(key, JSON.stringify(value), store),
        remove: (key) => del(key, store),
        listKeys: () => keys(store),
        getSize: async () => new Blob(await values(store)).size,
    };
}
