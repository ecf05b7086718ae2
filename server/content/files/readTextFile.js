import {isUtf8} from 'node:buffer';
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {describeFileError, findFileProblem} from './fileProblems.js';

/** Returns the text of `file` without a BOM and with LF line endings, or null after reporting why it is unreadable. */
export async function readTextFile(source, file, maxByteLength) {
    const filePath = path.resolve(source.directory, file);

    function rejectFile(problem) {
        source.addError({file}, `the file ${problem}`);

        return null;
    }

    try {
        const problem = await findFileProblem(filePath, maxByteLength);

        if (problem !== null) {
            return rejectFile(problem);
        }

        const bytes = await readFile(filePath);

        if (!isUtf8(bytes) || bytes.includes(0)) {
            return rejectFile('is not UTF-8 text. Save it with the encoding UTF-8 (in a spreadsheet, as "CSV UTF-8")');
        }

        return new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
    } catch (error) {
        return rejectFile(describeFileError(error));
    }
}
