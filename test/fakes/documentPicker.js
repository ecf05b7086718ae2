/**
 * Collects exports in `exportedFiles`. An import picks `textToImport`, or is cancelled while that is null.
 *
 * @returns {import('#core/ports.js').DocumentPicker}
 */
export function createFakeDocumentPicker() {
    const picker = {
        exportedFiles: [],
        textToImport: null,
        async exportJson({fileName, value}) {
            picker.exportedFiles.push({fileName, text: JSON.stringify(value)});

            return {status: 'saved'};
        },
        async importText({maxBytes}) {
            if (picker.textToImport === null) {
                return {status: 'cancelled'};
            }

            return Buffer.byteLength(picker.textToImport) > maxBytes ? {status: 'tooLarge'} : {status: 'picked', text: picker.textToImport};
        },
    };

    return picker;
}
