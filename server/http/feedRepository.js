/**
 * @typedef {object} ActiveRelease
 * @property {number} id
 * @property {Map<string, import('../content/release.js').Resource>} resources By feed key.
 */

/**
 * The source of everything that the HTTP app serves.
 *
 * @typedef {object} FeedRepository
 * @property {() => ActiveRelease | null} getActiveRelease Reads from memory. Returns `null` until a release is loaded.
 * @property {() => boolean} isSynchronized Returns whether the latest check for a new release succeeded.
 * @property {(fileName: string) => Promise<import('../content/release.js').MediaFile | null>} findMedia Also finds the media of earlier releases.
 */

export {};
