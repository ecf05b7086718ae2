import {decodeStorageFile, encodeStorageFile} from '../storageFile.js';

const VALUE = {schemaVersion: 1, value: [{heroName: 'Hålvek', kills: 5}]};
const FILE_TEXT = atob(encodeStorageFile(VALUE));
const BYTE_INDEXES = [...Array(FILE_TEXT.length).keys()];

function listAcceptedTexts(texts) {
    return [...new Set(texts)].filter((text) => decodeStorageFile(btoa(text)) !== undefined);
}

test('writes a checksum line and a JSON line', () => {
    expect(atob(encodeStorageFile([1]))).toMatch(/^[0-9a-f]{8}\n\[1\]\n$/);
});

test('decodes the value of an intact file', () => {
    expect(decodeStorageFile(btoa(FILE_TEXT))).toEqual(VALUE);
});

test('rejects every change of one byte', () => {
    const texts = BYTE_INDEXES.flatMap((index) =>
        Array.from({length: 256}, (_, byte) => FILE_TEXT.slice(0, index) + String.fromCharCode(byte) + FILE_TEXT.slice(index + 1)),
    );

    expect(listAcceptedTexts(texts)).toEqual([FILE_TEXT]);
});

test('rejects every truncation', () => {
    expect(listAcceptedTexts(BYTE_INDEXES.map((length) => FILE_TEXT.slice(0, length)))).toEqual([]);
});
