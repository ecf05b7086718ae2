/**
 * @typedef {object} SourceLocation
 * @property {string} file A path relative to the content directory, with forward slashes.
 * @property {number | null} [line] Starts at 1; null for the whole file.
 * @property {string | null} [field] A column name, or the path of a YAML value such as `skills[2].icon`.
 */

/**
 * @typedef {object} ContentError
 * @property {string} file
 * @property {number | null} line
 * @property {string | null} field
 * @property {string} message Starts with `field` when there is one.
 */

/** @typedef {{file: string, reason: string}} Omission Content that is no error, but is not in the release. */

/**
 * @typedef {object} Resource
 * @property {string} hash The hexadecimal content hash of the uncompressed JSON.
 * @property {Buffer} gzipBody
 * @property {number} recordCount The length of a list, or the number of heroes in a roster, matrix or trends body.
 */

/**
 * @typedef {object} MediaFile
 * @property {string} contentType
 * @property {number} byteLength
 * @property {(range?: {start: number, end: number}) => import('node:stream').Readable} openStream `end` is inclusive.
 */

/**
 * @typedef {object} Release
 * @property {Map<string, Resource>} resources By feed key: every static key, and each parameterized key that has data.
 * @property {Map<string, MediaFile>} media By file name, `<content hash>.<extension>`.
 */

/** @typedef {{errors: ContentError[], omissions: Omission[], release: Release | null}} BuildResult `release` is null when there are errors. */

export {};
