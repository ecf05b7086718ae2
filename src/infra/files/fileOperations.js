/**
 * The default export of react-native-fs.
 *
 * @typedef {typeof import('react-native-fs')} FileSystem
 */

/** Creates `directory` and its parents. On iOS, excludes it from device backups; Android does so in its manifest. */
export function createPrivateDirectory(fileSystem, directory) {
    return fileSystem.mkdir(directory, {NSURLIsExcludedFromBackupKey: true});
}

/**
 * Lists the files in `directory` and its subdirectories.
 *
 * @returns {Promise<{relativePath: string, size: number}[]>}
 */
export async function listFiles(fileSystem, directory, pathPrefix = '') {
    const entries = await fileSystem.readDir(directory);
    const files = entries.filter((entry) => entry.isFile()).map(({name, size}) => ({relativePath: pathPrefix + name, size}));
    const nestedFiles = await Promise.all(
        entries.filter((entry) => entry.isDirectory()).map(({name}) => listFiles(fileSystem, `${directory}/${name}`, `${pathPrefix}${name}/`)),
    );

    return files.concat(...nestedFiles);
}

/** Deletes a file or a directory tree. A missing `path` is not an error. */
export async function deletePath(fileSystem, path) {
    try {
        await fileSystem.unlink(path);
    } catch (error) {
        // Android has no error code for a missing path.
        if (await fileSystem.exists(path)) {
            throw error;
        }
    }
}

export async function readBase64(fileSystem, path) {
    const base64 = await fileSystem.readFile(path, 'base64');

    // iOS resolves without a value when the file exists and cannot be read.
    if (typeof base64 !== 'string') {
        throw new Error(`Cannot read ${path}`);
    }

    return base64;
}

/** Returns the text of a UTF-8 file, without a byte order mark. Rejects with a `URIError` if the file is not UTF-8. */
export async function readText(fileSystem, path) {
    // Hermes has no TextDecoder. `escape` turns each byte into %XX, which `decodeURIComponent` decodes natively as UTF-8.
    const text = decodeURIComponent(escape(atob(await readBase64(fileSystem, path))));

    return text.replace(/^\uFEFF/, '');
}

export function formatFileUri(path) {
    return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function parseFileUri(uri) {
    return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}
