const KILOBYTE = 1000;

/** Formats a size in the decimal units that phones use: "840 KB", "12.3 MB". */
export function formatByteCount(byteCount) {
    const kilobytes = Math.ceil(byteCount / KILOBYTE);

    return kilobytes < KILOBYTE ? `${kilobytes} KB` : `${(kilobytes / KILOBYTE).toFixed(1)} MB`;
}
