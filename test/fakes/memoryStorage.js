import {calculateSum} from '#core/collections.js';

/**
 * Holds JSON text in memory. Tests set `isDiskFull`, or corrupt a value by writing to `textByKey`.
 *
 * @returns {import('#core/ports.js').Storage}
 */
export function createMemoryStorage() {
    const textByKey = new Map();
    const storage = {
        textByKey,
        isDiskFull: false,
        get: async (key) => JSON.parse(textByKey.get(key) ?? 'null'),
        async set(key, value) {
            if (storage.isDiskFull) {
                throw new Error(`No space left to write key ${key}`);
            }

            textByKey.set(key, JSON.stringify(value));
        },
        async remove(key) {
            textByKey.delete(key);
        },
        listKeys: async () => [...textByKey.keys()],
        getSize: async () => calculateSum([...textByKey.values()].map((text) => text.length)),
    };

    return storage;
}
