import path from 'node:path';
import {getVideoPath, listEditorialImagePaths, listRosterImagePaths} from '../../src/core/feed/mediaPaths.js';
import {buildResources} from './buildResources.js';
import {createContentSource, listFindings} from './contentSource.js';
import {readContent} from './readContent.js';
import {selectCurrentRecords} from './selectCurrentRecords.js';

/** Returns the `mediaFiles` that `records` use, so that the art of scheduled content is not served early. */
function selectUsedMedia(mediaFiles, records) {
    const videoPaths = records.guides.filter((guide) => guide.videoId !== null).map((guide) => getVideoPath(guide.videoId));
    const mediaPaths = [...listRosterImagePaths(records), ...listEditorialImagePaths(records), ...videoPaths];
    const fileNames = mediaPaths.map((mediaPath) => path.posix.basename(mediaPath)).filter((fileName) => mediaFiles.has(fileName));

    return new Map(fileNames.sort().map((fileName) => [fileName, mediaFiles.get(fileName)]));
}

/**
 * Validates `contentDirectory` and builds every response body and media file of the feed as of `now`.
 *
 * @returns {Promise<import('./release.js').BuildResult>}
 */
export async function buildRelease(contentDirectory, {now = Date.now(), onProgress = () => {}} = {}) {
    const source = createContentSource(contentDirectory, now);
    const content = await readContent(source, onProgress);

    if (content === null) {
        return {...listFindings(source), release: null};
    }

    onProgress('Building feed responses');
    const records = selectCurrentRecords(source, content);
    const release = {resources: await buildResources(records), media: selectUsedMedia(content.mediaFiles, records)};

    return {...listFindings(source), release};
}
