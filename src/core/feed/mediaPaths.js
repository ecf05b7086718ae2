const IMAGE_PATH_SOURCE = '/media/[0-9a-f]{16,64}\\.(?:jpg|png)';
const EMBEDDED_IMAGE_PATTERN = new RegExp(IMAGE_PATH_SOURCE, 'g');

export const IMAGE_PATH_PATTERN = new RegExp(`^${IMAGE_PATH_SOURCE}$`);

/** A `videoId` is the content hash of an MP4 file on the feed. */
export const VIDEO_ID_PATTERN = /^[0-9a-f]{16,64}$/;

export function getVideoPath(videoId) {
    return `/media/${videoId}.mp4`;
}

/** Returns the paths of the feed images that occur in `html`. */
export function listEmbeddedImagePaths(html) {
    return [...new Set(html.match(EMBEDDED_IMAGE_PATTERN))];
}

/** Returns the paths of the portraits, skill icons and item icons in a /heroes body. */
export function listRosterImagePaths({heroes, skills, items}) {
    const paths = [...heroes.map((hero) => hero.portraitUrl), ...skills.map((skill) => skill.iconUrl), ...items.map((item) => item.iconUrl)];

    return [...new Set(paths.filter((path) => path !== null))];
}

/** Returns the paths of the images in news posts, guides and fan art. */
export function listEditorialImagePaths({posts, guides, fanArt}) {
    const paths = [
        ...posts.flatMap((post) => [...post.imageUrls, ...listEmbeddedImagePaths(post.body)]),
        ...fanArt.map((piece) => piece.imageUrl),
        ...guides.flatMap((guide) => listEmbeddedImagePaths(guide.body ?? '')),
    ];

    return [...new Set(paths)];
}
