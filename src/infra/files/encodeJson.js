const NON_ASCII_PATTERN = /[\u0080-\uffff]/g;

function escapeCodeUnit(codeUnit) {
    return `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

/**
 * Returns the base64 form of a file that holds `value` as one line of ASCII JSON.
 * ASCII allows the native `btoa` and `atob`; the 'utf8' mode of react-native-fs converts byte by byte in JavaScript.
 */
export function encodeJson(value) {
    return btoa(`${JSON.stringify(value).replace(NON_ASCII_PATTERN, escapeCodeUnit)}\n`);
}
