// Android parses a path as a URI, and the iOS simulator ignores case, so only lowercase letters, digits and hyphens stay literal.
const UNSAFE_CODE_UNIT_PATTERN = /[^a-z0-9-]/g;
const ESCAPE_PATTERN = /_([0-9a-f]+)_/g;

// A file name has at most 255 bytes. A longer key continues in a subdirectory.
const FULL_SEGMENT_PATTERN = /.{230}(?=.)/g;
const GENERATION_PATH_PATTERN = /^([a-z0-9_/-]*)\.(\d+)\.json$/;

/** Returns the relative path of one generation of `key`. Distinct keys have distinct paths. */
export function formatGenerationPath(key, generation) {
    const escapedKey = key.replace(UNSAFE_CODE_UNIT_PATTERN, (codeUnit) => `_${codeUnit.charCodeAt(0).toString(16)}_`);

    return `${escapedKey.replace(FULL_SEGMENT_PATTERN, '$&/')}.${generation}.json`;
}

/**
 * The inverse of `formatGenerationPath`.
 *
 * @returns {{key: string, generation: number} | null} `null` for any other path.
 */
export function parseGenerationPath(relativePath) {
    const match = GENERATION_PATH_PATTERN.exec(relativePath);

    if (match === null) {
        return null;
    }

    const key = match[1].replaceAll('/', '').replace(ESCAPE_PATTERN, (_, hexDigits) => String.fromCharCode(parseInt(hexDigits, 16)));

    return {key, generation: Number(match[2])};
}
