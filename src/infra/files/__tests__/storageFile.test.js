import {checksummedFormat, plainFormat} from '../storageFile.js';

const VALUE = {schemaVersion: 1, value: [{heroName: 'Hålvek', kills: 5}]};

function listAcceptedTexts(fileFormat, texts) {
    return [...new Set(texts)].filter((text) => fileFormat.decodeFile(btoa(text)) !== undefined);
}

describe.each(Object.entries({checksummedFormat, plainFormat}))('%s', (formatName, fileFormat) => {
    test('decodes the value of an intact file', () => {
        expect(fileFormat.decodeFile(fileFormat.encodeFile(VALUE))).toEqual(VALUE);
    });

    test.each([VALUE, 1234])('rejects every truncation of %j', (value) => {
        const fileText = atob(fileFormat.encodeFile(value));
        const truncatedTexts = [...fileText].map((_, length) => fileText.slice(0, length));

        expect(listAcceptedTexts(fileFormat, truncatedTexts)).toEqual([]);
    });
});

test('checksummedFormat writes a checksum line and a JSON line', () => {
    expect(atob(checksummedFormat.encodeFile([1]))).toMatch(/^[0-9a-f]{8}\n\[1\]\n$/);
});

test('checksummedFormat rejects every change of one byte', () => {
    const fileText = atob(checksummedFormat.encodeFile(VALUE));
    const changedTexts = [...fileText].flatMap((character, index) =>
        Array.from({length: 256}, (_, byte) => fileText.slice(0, index) + String.fromCharCode(byte) + fileText.slice(index + 1)),
    );

    expect(listAcceptedTexts(checksummedFormat, changedTexts)).toEqual([fileText]);
});
