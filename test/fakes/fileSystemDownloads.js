import {createFileSystemError, truncateContent} from './fileSystemDisk.js';

/**
 * @typedef {object} DownloadOutcome
 * @property {number} [statusCode] Defaults to 200.
 * @property {string} [content] Defaults to the URL.
 * @property {'offline' | 'interrupted' | 'truncated' | 'stalled'} [fault] `offline` rejects before a response. `interrupted` loses the connection
 *     during the body. `truncated` resolves with half of the announced length. `stalled` never settles.
 */

function createPendingPromise() {
    return new Promise(() => {});
}

/** Applies `outcome` to one `downloadFile` call, as react-native-fs does on `platform`. */
export function simulateDownload({platform, disk, jobId, options: {fromUrl, toFile, begin}, outcome: {statusCode = 200, content = fromUrl, fault}}) {
    if (fault === 'offline') {
        throw createFileSystemError(platform === 'android' ? 'EUNSPECIFIED' : 'ENSURLERRORDOMAIN-1009', `Cannot connect to ${fromUrl}`);
    }

    if (fault === 'stalled' || (fault === 'interrupted' && platform === 'ios')) {
        return createPendingPromise();
    }

    if (statusCode < 200 || statusCode > 299) {
        return {jobId, statusCode, bytesWritten: 0};
    }

    begin?.({jobId, statusCode, contentLength: Buffer.byteLength(content), headers: {}});

    if (platform === 'ios' && (disk.isFull || !disk.canCreateFile(toFile))) {
        return {jobId, statusCode, bytesWritten: 0};
    }

    if (!disk.canCreateFile(toFile)) {
        throw createFileSystemError('ENOENT', `Cannot open ${toFile}`);
    }

    const base64 = Buffer.from(content).toString('base64');

    if (fault === 'interrupted' || disk.isFull) {
        disk.files.set(toFile, truncateContent(base64));
        throw createFileSystemError('EUNSPECIFIED', `Download of ${fromUrl} ended early`);
    }

    disk.files.set(toFile, fault === 'truncated' ? truncateContent(base64) : base64);

    return {jobId, statusCode, bytesWritten: disk.describePath(toFile).size};
}
