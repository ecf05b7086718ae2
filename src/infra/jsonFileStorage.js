import pLimit from 'p-limit';
import {createPrivateDirectory, listFiles} from './files/fileOperations.js';
import {createGenerationFiles} from './files/generationFiles.js';
import {parseGenerationPath} from './files/generationPaths.js';
import {checksummedFormat, plainFormat} from './files/storageFile.js';
import {memoizeUntilRejected} from './memoizeUntilRejected.js';

/**
 * Crash-safe JSON files. The directory is listed once, so only one instance at a time may use it.
 *
 * @param {object} options
 * @param {import('./files/fileOperations.js').FileSystem} options.fileSystem
 * @param {string} options.directory
 * @param {1 | 2} options.copyCount Generations that each `set` writes. With 2, one corrupt file loses nothing.
 * It selects the file format, so it is fixed for a directory.
 * @returns {import('#core/ports.js').Storage}
 */
export function createJsonFileStorage({fileSystem, directory, copyCount}) {
    // A checksum doubles the time of a read, and pays off only where a second copy can replace the damaged file.
    const fileFormat = copyCount > 1 ? checksummedFormat : plainFormat;
    const entriesByKey = new Map();

    function addEntry(key, existingGenerations) {
        const entry = {files: createGenerationFiles({fileSystem, fileFormat, directory, key, existingGenerations}), enqueue: pLimit(1)};

        entriesByKey.set(key, entry);

        return entry;
    }

    const loadIndex = memoizeUntilRejected(async () => {
        await createPrivateDirectory(fileSystem, directory);

        const files = await listFiles(fileSystem, directory);
        const generationsByKey = new Map();

        for (const {key, generation} of files.flatMap((file) => parseGenerationPath(file.relativePath) ?? [])) {
            generationsByKey.set(key, [...(generationsByKey.get(key) ?? []), generation]);
        }

        return generationsByKey;
    });

    async function runExclusively(key, operation) {
        const initialGenerations = await loadIndex();
        const {files, enqueue} = entriesByKey.get(key) ?? addEntry(key, initialGenerations.get(key) ?? []);

        return enqueue(operation, files);
    }

    async function listKeys() {
        const initialGenerations = await loadIndex();
        const knownKeys = new Set([...initialGenerations.keys(), ...entriesByKey.keys()]);

        return [...knownKeys].filter((key) => !entriesByKey.has(key) || entriesByKey.get(key).files.hasFiles());
    }

    async function getSize() {
        await loadIndex();

        const files = await listFiles(fileSystem, directory);

        return files.reduce((totalSize, file) => totalSize + file.size, 0);
    }

    return {
        get: (key) => runExclusively(key, (files) => files.readValue()),
        set: (key, value) => runExclusively(key, (files) => files.writeValue(value, copyCount)),
        remove: (key) => runExclusively(key, (files) => files.removeValue()),
        listKeys,
        getSize,
    };
}
