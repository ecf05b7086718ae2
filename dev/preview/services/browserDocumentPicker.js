/** Opens the browser's file dialog. Resolves with `null` when it is cancelled. */
function pickFile() {
    return new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), {type: 'file', accept: '.json,application/json'});

        input.addEventListener('change', () => resolve(input.files[0] ?? null));
        input.addEventListener('cancel', () => resolve(null));
        input.click();
    });
}

/** @type {import('#core/ports.js').DocumentPicker} */
export const browserDocumentPicker = {
    async exportJson({fileName, value}) {
        const url = URL.createObjectURL(new Blob([JSON.stringify(value)], {type: 'application/json'}));

        Object.assign(document.createElement('a'), {href: url, download: fileName}).click();
        URL.revokeObjectURL(url);

        return {status: 'saved'};
    },

    async importText({maxBytes}) {
        const file = await pickFile();

        if (file === null) {
            return {status: 'cancelled'};
        }

        return file.size > maxBytes ? {status: 'tooLarge'} : {status: 'picked', text: await file.text()};
    },
};
