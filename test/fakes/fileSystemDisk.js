import {posix} from 'node:path';

export function createFileSystemError(code, message) {
    return Object.assign(new Error(message), {code});
}

/** Returns the first half of the bytes in `base64`: what an interrupted write leaves. */
export function truncateContent(base64) {
    const bytes = Buffer.from(base64, 'base64');

    return bytes.subarray(0, Math.floor(bytes.length / 2)).toString('base64');
}

/** The state under the file-system fake, which outlives a process. `files` maps a path to base64, the form in which the app reads and writes. */
export function createDisk(initialDirectories) {
    const files = new Map();
    const directories = new Set(['/']);

    function createDirectory(path) {
        for (let directory = path; !directories.has(directory); directory = posix.dirname(directory)) {
            directories.add(directory);
        }
    }

    function listPaths() {
        return [...directories, ...files.keys()];
    }

    function deleteTree(rootPath) {
        const descendantPaths = directories.has(rootPath) ? listPaths().filter((path) => path.startsWith(`${rootPath}/`)) : [];

        for (const path of [rootPath, ...descendantPaths]) {
            files.delete(path);
            directories.delete(path);
        }
    }

    function describePath(path) {
        const isFile = files.has(path);

        return {name: posix.basename(path), path, size: Buffer.byteLength(files.get(path) ?? '', 'base64'), isFile: () => isFile, isDirectory: () => !isFile};
    }

    initialDirectories.forEach(createDirectory);

    return {
        files,
        isFull: false,
        createDirectory,
        deleteTree,
        describePath,
        hasPath: (path) => files.has(path) || directories.has(path),
        canCreateFile: (path) => directories.has(posix.dirname(path)) && Buffer.byteLength(posix.basename(path)) <= 255,
        listChildren: (directory) => listPaths().filter((path) => posix.dirname(path) === directory),
    };
}
