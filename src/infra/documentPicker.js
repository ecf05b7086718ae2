import {encodeJson} from './files/encodeJson.js';
import {deletePath, formatFileUri, parseFileUri, readText} from './files/fileOperations.js';

const EXPORT_DIRECTORY_NAME = 'export';

// `keepLocalCopy` creates a cache directory named with a UUID, and does not report it when the copy fails.
const IMPORT_DIRECTORY_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

/**
 * @param {object} options
 * @param {typeof import('@react-native-documents/picker')} options.picker
 * @param {import('./files/fileOperations.js').FileSystem} options.fileSystem
 * @param {'ios' | 'android'} options.platform
 * @returns {import('#core/ports.js').DocumentPicker}
 */
export function createDocumentPicker({picker, fileSystem, platform}) {
    async function deleteTemporaryDirectories() {
        const entries = await fileSystem.readDir(fileSystem.CachesDirectoryPath);
        const temporaryEntries = entries.filter(({name}) => name === EXPORT_DIRECTORY_NAME || IMPORT_DIRECTORY_PATTERN.test(name));

        await Promise.all(temporaryEntries.map(({path}) => deletePath(fileSystem, path)));
    }

    async function runDialog(operation) {
        try {
            return await operation();
        } catch (error) {
            if (error.code === picker.errorCodes.OPERATION_CANCELED) {
                return {status: 'cancelled'};
            }

            throw error;
        } finally {
            // A failed cleanup must not change the result. The next dialog deletes what remains.
            await deleteTemporaryDirectories().catch(() => {});
        }
    }

    async function saveJson({fileName, value}) {
        const directory = `${fileSystem.CachesDirectoryPath}/${EXPORT_DIRECTORY_NAME}`;
        // iOS ignores the `fileName` option and uses the name of the source file.
        const path = `${directory}/${fileName}`;

        await fileSystem.mkdir(directory);
        await fileSystem.writeFile(path, encodeJson(value), 'base64');

        const [{error}] = await picker.saveDocuments({sourceUris: [formatFileUri(path)], copy: true, mimeType: 'application/json', fileName});

        if (error) {
            throw new Error(`Cannot save ${fileName}: ${error}`);
        }

        return {status: 'saved'};
    }

    async function readDocument({uri, size}, maxBytes) {
        if (size > maxBytes) {
            return {status: 'tooLarge'};
        }

        const [copy] = await picker.keepLocalCopy({files: [{uri, fileName: 'import.json'}], destination: 'cachesDirectory'});

        if (copy.status !== 'success') {
            throw new Error(`Cannot copy the picked document: ${copy.copyError}`);
        }

        const path = parseFileUri(copy.localUri);
        // An Android document provider can report `size` as null.
        const {size: copySize} = await fileSystem.stat(path);

        return copySize > maxBytes ? {status: 'tooLarge'} : {status: 'picked', text: await readText(fileSystem, path)};
    }

    async function pickText({maxBytes}) {
        // No type filter: many Android providers label a JSON file application/octet-stream, which a filter would disable.
        const [pickedDocument] = await picker.pick({mode: 'import'});

        try {
            return await readDocument(pickedDocument, maxBytes);
        } finally {
            // On iOS `uri` is a copy that the system made for the app. On Android it is the player's own file.
            if (platform === 'ios') {
                await deletePath(fileSystem, parseFileUri(pickedDocument.uri));
            }
        }
    }

    return {
        exportJson: (exportedDocument) => runDialog(() => saveJson(exportedDocument)),
        importText: (limit) => runDialog(() => pickText(limit)),
    };
}
