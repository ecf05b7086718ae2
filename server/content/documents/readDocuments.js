import path from 'node:path';
import pLimit from 'p-limit';
import {readTextFile} from '../files/readTextFile.js';
import {MAX_DOCUMENT_BYTES} from '../limits.js';
import {ID_KEY, sortUniqueRows} from '../uniqueRows.js';
import {InvalidValue} from '../values/invalidValue.js';
import {parseYaml} from './parseYaml.js';

const MAX_OPEN_FILE_COUNT = 32;
const OPENING_FENCE_PATTERN = /^\s*---[ \t]*(?=\n)/;
const CLOSING_FENCE_PATTERN = /\n---[ \t]*(?:\n|$)/;

/**
 * Reads `files`, whose names without the extension are ids. Unreadable files and repeated ids are reported and left out.
 *
 * @returns {Promise<{id: string, file: string, text: string}[]>} Sorted by id.
 */
export async function readDocuments(source, files, parseId) {
    const rows = files.map((file) => {
        const fileName = path.parse(file).name;
        const id = parseId(fileName);

        if (id instanceof InvalidValue) {
            source.addError({file}, `the file name ${id.problem}`);
        }

        return {file, line: null, values: {id: id instanceof InvalidValue ? fileName : id}};
    });
    const limitConcurrency = pLimit(MAX_OPEN_FILE_COUNT);
    const readDocument = async ({file, values}) => ({id: values.id, file, text: await readTextFile(source, file, MAX_DOCUMENT_BYTES)});
    const documents = await Promise.all(sortUniqueRows(source, rows, ID_KEY).map((row) => limitConcurrency(readDocument, row)));

    return documents.filter((document) => document.text !== null);
}

/**
 * Splits a Markdown document into its front matter, converted as by parseYaml, and its body. Returns null after reporting unusable front matter.
 *
 * @returns {{values: object, getLocation: Function, body: {file: string, firstLine: number, text: string}} | null}
 */
export function parseFrontMatter(source, {file, text}, fields) {
    const yamlOffset = OPENING_FENCE_PATTERN.exec(text)?.[0].length;
    const closingFence = yamlOffset === undefined ? null : CLOSING_FENCE_PATTERN.exec(text.slice(yamlOffset));

    if (closingFence === null) {
        source.addError({file, line: 1}, `the file must start with front matter (${Object.keys(fields).join(', ')}) between two "---" lines`);

        return null;
    }

    // The opening fence is valid YAML, and keeping it keeps the line numbers.
    const yamlText = text.slice(0, yamlOffset + closingFence.index);
    const frontMatter = parseYaml(source, file, yamlText, fields);
    const body = {file, firstLine: yamlText.split('\n').length + 2, text: text.slice(yamlText.length + closingFence[0].length)};

    return frontMatter === null ? null : {...frontMatter, body};
}
