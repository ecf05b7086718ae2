import {randomUUID} from 'node:crypto';

/**
 * @react-native-documents/picker over the file-system fake. The player picks `documentPath`, or saves to it.
 * A test can set `isCancelled`, `isSizeUnknown`, `copyError` and `saveError` on the result.
 */
export function createFakePicker({fileSystem, platform, documentPath}) {
    const picker = {errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'}, saveError: null, pick: pickDocument, keepLocalCopy, saveDocuments};

    function throwIfCancelled() {
        if (picker.isCancelled) {
            throw Object.assign(new Error('The dialog was cancelled'), {code: 'OPERATION_CANCELED'});
        }
    }

    async function copyFile(sourcePath, destinationPath) {
        await fileSystem.writeFile(destinationPath, await fileSystem.readFile(sourcePath, 'base64'), 'base64');
    }

    async function pickDocument() {
        throwIfCancelled();

        const path = platform === 'ios' ? `${fileSystem.TemporaryDirectoryPath}/picked copy.json` : documentPath;

        await copyFile(documentPath, path);

        return [{uri: encodeURI(`file://${path}`), size: picker.isSizeUnknown ? null : (await fileSystem.stat(path)).size}];
    }

    async function keepLocalCopy({files: [{uri, fileName}]}) {
        const directory = `${fileSystem.CachesDirectoryPath}/${platform === 'ios' ? randomUUID().toUpperCase() : randomUUID()}`;
        const path = `${directory}/${fileName}`;

        await fileSystem.mkdir(directory);

        if (picker.copyError) {
            await fileSystem.writeFile(path, 'partial');

            return [{status: 'error', copyError: picker.copyError}];
        }

        await (platform === 'ios' ? fileSystem.moveFile : copyFile)(decodeURI(uri), path);

        return [{status: 'success', localUri: encodeURI(`file://${path}`)}];
    }

    async function saveDocuments({sourceUris: [sourceUri], fileName}) {
        throwIfCancelled();
        await copyFile(decodeURI(sourceUri), documentPath);
        picker.suggestedFileName = platform === 'ios' ? decodeURI(sourceUri).split('/').at(-1) : fileName;

        return [{error: picker.saveError}];
    }

    return picker;
}
