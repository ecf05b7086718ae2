/**
 * JSON values by key. Operations on one key run in call order.
 *
 * @typedef {object} Storage
 * @property {(key: string) => Promise<unknown>} get Resolves with `null` for an absent key. Rejects when the stored value is unreadable.
 * @property {(key: string, value: unknown) => Promise<void>} set Resolves once the value is written. Rejects when the write fails.
 * @property {(key: string) => Promise<void>} remove Also removes an unreadable value.
 * @property {() => Promise<string[]>} listKeys
 * @property {() => Promise<number>} getSize Bytes on disk.
 */

/**
 * @typedef {{status: 'modified', body: unknown, etag: string | null} | {status: 'notModified'} | {status: 'failed', reason: string}} FeedResponse
 *
 * @typedef {object} FeedClient
 * @property {(feedKey: string, etag: string | null) => Promise<FeedResponse>} fetchResource Never rejects. A `modified` body is valid.
 * @property {(path: string) => string} resolveUrl Returns the absolute URL of a path on the feed.
 */

/**
 * Local copies of the feed's images, by media path (`/media/<hash>.<extension>`).
 *
 * @typedef {object} MediaCache
 * @property {() => Promise<void>} loadIndex Called once at launch, before any other method. Never rejects.
 * @property {(path: string) => string | null} getLocalUri
 * @property {(path: string) => Promise<boolean>} downloadImage Resolves with whether the image is cached afterwards. Never rejects.
 * @property {(path: string) => Promise<string | null>} readDataUrl Resolves with `null` when the image is not cached. Never rejects.
 * @property {(referencedPaths: string[]) => Promise<void>} pruneImages Deletes every other image, so an empty list clears the cache.
 * @property {() => Promise<number>} getSize Bytes on disk.
 */

/**
 * @typedef {{isOffline: boolean, isMetered: boolean}} ConnectionState
 *
 * @typedef {object} Connectivity
 * @property {(listener: (state: ConnectionState) => void) => () => void} subscribeToChanges Reports the current state, then each change. Returns the unsubscribe function.
 */

/**
 * The system's file dialogs. Both methods reject when the file cannot be written or read.
 *
 * @typedef {object} DocumentPicker
 * @property {(document: {fileName: string, value: unknown}) => Promise<{status: 'saved' | 'cancelled'}>} exportJson
 * @property {(limit: {maxBytes: number}) => Promise<{status: 'picked', text: string} | {status: 'cancelled' | 'tooLarge'}>} importText
 */

/**
 * @typedef {{getTime: () => number}} Clock `getTime` returns milliseconds since the Unix epoch.
 * @typedef {{getInteger: (upperBound: number) => number}} RandomSource `getInteger` is uniform from 0 to `upperBound - 1`.
 * @typedef {{generateId: () => string}} IdGenerator `generateId` returns a version 4 UUID.
 */

/**
 * Mounted while a date is being chosen: an inline calendar on iOS, the system dialog on Android.
 *
 * @typedef {object} DatePickerProps
 * @property {string} value A calendar date, `YYYY-MM-DD`.
 * @property {'dark' | 'light'} colorScheme
 * @property {string} accentColor
 * @property {(calendarDate: string) => void} onSelect
 * @property {() => void} onDismiss
 */

/**
 * @typedef {{onLoad: () => void, onError: () => void}} AdBannerProps
 */

/**
 * What an entry point passes to the root component.
 *
 * @typedef {object} Services
 * @property {Storage} recordStorage The player's records.
 * @property {Storage} cacheStorage The cached feed.
 * @property {FeedClient} feedClient
 * @property {MediaCache} mediaCache
 * @property {Connectivity} connectivity
 * @property {DocumentPicker} documentPicker
 * @property {Clock} clock
 * @property {RandomSource} randomSource
 * @property {IdGenerator} idGenerator
 * @property {(props: object) => unknown} WebView A component with the props of react-native-webview.
 * @property {(props: DatePickerProps) => unknown} DatePicker
 * @property {(props: AdBannerProps) => unknown} AdBanner
 */

export {};
