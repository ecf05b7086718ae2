import {posix} from 'node:path';
import {createFileSystemError, truncateContent} from './fileSystemDisk.js';

function normalizePath(path) {
    return posix.resolve('/', path.replace(/^file:\/\//, ''));
}

/** Returns synchronous versions of the file calls of react-native-fs, with the results and error codes of `platform`. */
export function createFileCalls({platform, disk, unreadablePaths, backupExclusions}) {
    const isAndroid = platform === 'android';

    /** Android opens streams through a URI, which drops a query or fragment and decodes percent escapes. */
    function resolveStreamPath(path) {
        return normalizePath(isAndroid ? decodeURIComponent(path.split(/[?#]/)[0]) : path);
    }

    function resolveExistingPath(path, iosErrorCode) {
        if (!disk.hasPath(normalizePath(path))) {
            throw createFileSystemError(isAndroid ? 'EUNSPECIFIED' : iosErrorCode, `${path} does not exist`);
        }

        return normalizePath(path);
    }

    return {
        exists: (path) => disk.hasPath(normalizePath(path)),
        stat: (path) => disk.describePath(resolveExistingPath(path, 'ENSCOCOAERRORDOMAIN260')),
        readDir: (path) => disk.listChildren(resolveExistingPath(path, 'ENSCOCOAERRORDOMAIN260')).map(disk.describePath),
        unlink: (path) => disk.deleteTree(resolveExistingPath(path, 'ENOENT')),

        mkdir(path, options = {}) {
            const directory = normalizePath(path);

            if (disk.isFull && !disk.hasPath(directory)) {
                throw createFileSystemError(isAndroid ? 'EUNSPECIFIED' : 'ENSCOCOAERRORDOMAIN640', `Cannot create ${path}`);
            }

            disk.createDirectory(directory);

            if (options.NSURLIsExcludedFromBackupKey) {
                backupExclusions.add(directory);
            }
        },

        readFile(path, encoding = 'utf8') {
            const filePath = resolveStreamPath(path);

            if (!disk.files.has(filePath) || (isAndroid && unreadablePaths.has(filePath))) {
                throw createFileSystemError('ENOENT', `Cannot open ${path}`);
            }

            const base64 = unreadablePaths.has(filePath) ? undefined : disk.files.get(filePath);

            return encoding === 'base64' ? base64 : Buffer.from(base64, 'base64').toString(encoding);
        },

        writeFile(path, content, encoding = 'utf8') {
            const filePath = resolveStreamPath(path);
            const base64 = encoding === 'base64' ? content : Buffer.from(content, encoding).toString('base64');

            if (!disk.canCreateFile(filePath) || (disk.isFull && !isAndroid)) {
                throw createFileSystemError('ENOENT', `Cannot open ${path}`);
            }

            if (disk.isFull) {
                disk.files.set(filePath, truncateContent(base64));
                throw createFileSystemError('EUNSPECIFIED', 'write failed: ENOSPC (No space left on device)');
            }

            disk.files.set(filePath, base64);
        },

        moveFile(source, destination) {
            const sourcePath = resolveExistingPath(source, 'ENSCOCOAERRORDOMAIN4');
            const destinationPath = normalizePath(destination);

            if (!isAndroid && disk.hasPath(destinationPath)) {
                throw createFileSystemError('ENSCOCOAERRORDOMAIN516', `${destination} already exists`);
            }

            disk.files.set(destinationPath, disk.files.get(sourcePath));
            disk.files.delete(sourcePath);
        },
    };
}
