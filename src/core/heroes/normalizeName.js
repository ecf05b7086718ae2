/** Returns the lowercase letters and digits of `text`, without accents, spaces or punctuation. */
export function normalizeName(text) {
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[^\p{Ll}\p{Lo}\p{N}]/gu, '');
}
