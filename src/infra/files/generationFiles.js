import {createPrivateDirectory, deletePath, readBase64} from './fileOperations.js';
import {formatGenerationPath} from './generationPaths.js';

const FIRST_GENERATION = 1;
const RETAINED_GENERATION_COUNT = 2;

/**
 * The files of one storage key. A write adds generations and never modifies a file, so process death cannot damage the previous value.
 * The caller runs one method at a time.
 *
 * @param {object} options
 * @param {import('./fileOperations.js').FileSystem} options.fileSystem
 * @param {import('./storageFile.js').FileFormat} options.fileFormat
 * @param {string} options.directory
 * @param {string} options.key
 * @param {number[]} options.existingGenerations
 */
export function createGenerationFiles({fileSystem, fileFormat, directory, key, existingGenerations}) {
    let generations = [...existingGenerations].sort((first, second) => first - second);
    let validGeneration = null;

    function getPath(generation) {
        return `${directory}/${formatGenerationPath(key, generation)}`;
    }

    async function deleteGenerations(obsoleteGenerations) {
        for (const obsoleteGeneration of obsoleteGenerations) {
            await deletePath(fileSystem, getPath(obsoleteGeneration));
            generations = generations.filter((generation) => generation !== obsoleteGeneration);
        }
    }

    /** Never rejects: a generation that cannot be deleted stays listed, and the next write deletes it. */
    function discardGenerations(obsoleteGenerations) {
        return deleteGenerations(obsoleteGenerations).catch(() => {});
    }

    async function writeGeneration(generation, base64) {
        const path = getPath(generation);
        const parentDirectory = path.slice(0, path.lastIndexOf('/'));

        if (parentDirectory !== directory) {
            await createPrivateDirectory(fileSystem, parentDirectory);
        }

        // Listed before the write, because a failed write can leave a partial file.
        generations = [...generations, generation];
        await fileSystem.writeFile(path, base64, 'base64');
    }

    async function readValue() {
        validGeneration = null;

        for (const generation of [...generations].reverse()) {
            const value = fileFormat.decodeFile(await readBase64(fileSystem, getPath(generation)));

            if (value !== undefined) {
                validGeneration = generation;

                return value;
            }
        }

        if (generations.some((generation) => generation !== FIRST_GENERATION)) {
            throw new Error(`No generation of storage key "${key}" is intact`);
        }

        // An invalid first generation with no successor is an interrupted first write: the key never had a value.
        await deleteGenerations(generations);

        return null;
    }

    async function writeValue(value, copyCount) {
        if (validGeneration === null) {
            // Rejects if the stored value is unreadable, which protects its files.
            await readValue();
        }

        const base64 = fileFormat.encodeFile(value);
        const nextGeneration = generations.length === 0 ? FIRST_GENERATION : generations.at(-1) + 1;
        const newGenerations = Array.from({length: copyCount}, (_, copyIndex) => nextGeneration + copyIndex);

        try {
            for (const generation of newGenerations) {
                await writeGeneration(generation, base64);
            }
        } catch (error) {
            // A complete copy of a write that is reported as failed must not reappear at the next launch.
            await discardGenerations([...newGenerations].reverse());
            throw error;
        }

        const retainedGenerations = [validGeneration, ...newGenerations].slice(-RETAINED_GENERATION_COUNT);

        validGeneration = newGenerations.at(-1);
        await discardGenerations(generations.filter((generation) => !retainedGenerations.includes(generation)));
    }

    /** Deletes the oldest generation first, so that an interruption cannot restore an earlier value. */
    function removeValue() {
        validGeneration = null;

        return deleteGenerations(generations);
    }

    return {readValue, writeValue, removeValue, hasFiles: () => generations.length > 0};
}
