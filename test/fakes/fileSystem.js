import {createFileCalls} from './fileSystemCalls.js';
import {createDisk, createFileSystemError, truncateContent} from './fileSystemDisk.js';
import {simulateDownload} from './fileSystemDownloads.js';

const DIRECTORY_CONSTANTS = {
    android: {DocumentDirectoryPath: '/data/files', CachesDirectoryPath: '/data/cache', TemporaryDirectoryPath: '/data/cache'},
    ios: {
        DocumentDirectoryPath: '/container/Documents',
        LibraryDirectoryPath: '/container/Library',
        CachesDirectoryPath: '/container/Library/Caches',
        TemporaryDirectoryPath: '/container/tmp',
    },
};

/**
 * An in-memory react-native-fs with the behaviour of one platform, plus controls for tests. It uses no timers.
 *
 * @param {{platform: 'ios' | 'android'}} options
 */
export function createFakeFileSystem({platform}) {
    const disk = createDisk(Object.values(DIRECTORY_CONSTANTS[platform]));
    const unreadablePaths = new Set();
    const backupExclusions = new Set();
    const fileCalls = createFileCalls({platform, disk, unreadablePaths, backupExclusions});
    const operations = [];
    let fatalOperationIndex = Infinity;
    let getDownloadOutcome = () => ({});
    let lastJobId = 0;

    async function runOperation(name, [path, ...parameters], operation) {
        const operationIndex = operations.push({name, path}) - 1;

        if (operationIndex < fatalOperationIndex) {
            return operation(path, ...parameters);
        }

        if (operationIndex === fatalOperationIndex && name === 'writeFile') {
            const [content, encoding] = parameters;

            fileCalls.writeFile(path, truncateContent(Buffer.from(content, encoding).toString('base64')), 'base64');
        }

        throw createFileSystemError('PROCESS_DEATH', `The process ended before ${name} completed`);
    }

    function downloadFile(options) {
        const jobId = ++lastJobId;
        const promise = runOperation('downloadFile', [options.fromUrl], (url) =>
            simulateDownload({platform, disk, jobId, options, outcome: getDownloadOutcome(url)}),
        );

        return {jobId, promise};
    }

    const library = {
        ...DIRECTORY_CONSTANTS[platform],
        ...Object.fromEntries(Object.entries(fileCalls).map(([name, call]) => [name, (...parameters) => runOperation(name, parameters, call)])),
        downloadFile,
        stopDownload(jobId) {
            operations.push({name: 'stopDownload', jobId});
        },
    };

    const controls = {
        /** Returns `{name, path}` for every call so far. The `path` of a download is its URL. */
        listOperations: () => [...operations],
        listFilePaths: () => [...disk.files.keys()],
        isExcludedFromBackup: (path) => [...backupExclusions].some((directory) => path.startsWith(`${directory}/`)),

        setDiskFull(isFull) {
            disk.isFull = isFull;
        },

        /** Truncates the file at `path` to half its length. */
        corruptFile(path) {
            disk.files.set(path, truncateContent(disk.files.get(path)));
        },

        makeFileUnreadable(path) {
            unreadablePaths.add(path);
        },

        /** @param {(url: string) => import('./fileSystemDownloads.js').DownloadOutcome} handler */
        setDownloadHandler(handler) {
            getDownloadOutcome = handler;
        },

        /** Lets `operationCount` more calls complete. All later calls reject until `restartProcess`; the first, if a write, leaves half a file. */
        killProcessAfter(operationCount) {
            fatalOperationIndex = operations.length + operationCount;
        },

        hasProcessDied: () => operations.length > fatalOperationIndex,

        /** Keeps the files. Create new adapters afterwards, as a launch does. */
        restartProcess() {
            fatalOperationIndex = Infinity;
        },
    };

    return {...library, ...controls};
}
