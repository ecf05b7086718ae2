import {deletePath} from './fileOperations.js';

export const DOWNLOAD_TIMEOUT_MS = 30000;

/** Resolves with the byte count of a complete 200 response. The timeout is ours because an interrupted download may never settle on iOS. */
async function receiveFile(fileSystem, url, path) {
    // Stays -1 when the response has no Content-Length.
    let contentLength = -1;
    let timer;

    const {jobId, promise} = fileSystem.downloadFile({
        fromUrl: url,
        toFile: path,
        begin: (response) => {
            contentLength = response.contentLength;
        },
    });
    const timeout = new Promise((_, reject) => {
        timer = setTimeout(() => {
            fileSystem.stopDownload(jobId);
            reject(new Error(`Download of ${url} exceeded ${DOWNLOAD_TIMEOUT_MS} ms`));
        }, DOWNLOAD_TIMEOUT_MS);
    });
    const {statusCode, bytesWritten} = await Promise.race([promise, timeout]).finally(() => clearTimeout(timer));

    if (statusCode !== 200 || bytesWritten === 0 || bytesWritten < contentLength) {
        throw new Error(`Download of ${url} failed: statusCode ${statusCode}, bytesWritten ${bytesWritten}, contentLength ${contentLength}`);
    }

    return bytesWritten;
}

/** Downloads `url` by way of `temporaryPath`, so that a file at `path` is always complete. Resolves with its size in bytes. */
export async function downloadFile(fileSystem, {url, path, temporaryPath}) {
    try {
        const size = await receiveFile(fileSystem, url, temporaryPath);

        await fileSystem.moveFile(temporaryPath, path);

        return size;
    } catch (error) {
        await deletePath(fileSystem, temporaryPath);
        throw error;
    }
}
