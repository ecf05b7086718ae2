import {readdir} from 'node:fs/promises';
import path from 'node:path';
import {describeFileError} from './fileProblems.js';

/** Hidden files, lock files, editors' backups and the directory's own notes. */
const IGNORED_NAME_PATTERN = /^(?:\..*|~\$.*|.*~|#.*#|thumbs\.db|desktop\.ini|__MACOSX|node_modules|readme(?:\.md|\.txt)?)$/i;
const CONTENT_DIRECTORY_PATTERN = /^(?:heroes|guides|news|media)$/i;

const FILE_PATTERNS = {
    heroes: /^heroes\.[ct]sv$/i,
    items: /^items\.[ct]sv$/i,
    fanArt: /^fan[ _-]?art\.[ct]sv$/i,
    meta: /^meta[^/]*\.[ct]sv$/i,
    matchups: /^matchup[^/]*\.[ct]sv$/i,
    heroDetails: /^heroes\/[^/]+\.ya?ml$/i,
    guides: /^guides\/[^/]+\.(?:md|markdown)$/i,
    news: /^news\/[^/]+\.(?:md|markdown)$/i,
    media: /^media\//i,
};

const EXPECTED_NAMES_BY_DIRECTORY = {
    '.': 'heroes.csv, meta*.csv, matchups*.csv, items.csv, fanart.csv, heroes/, guides/, news/ or media/',
    heroes: 'heroes/<id>.yaml',
    guides: 'guides/<id>.md',
    news: 'news/<id>.md',
};

/** Lists the files under `relativeDirectory`. A directory that cannot hold content is one entry that ends with a slash. */
async function listEntries(source, relativeDirectory) {
    const entries = await readdir(path.join(source.directory, relativeDirectory), {withFileTypes: true}).catch((error) => {
        source.addError({file: relativeDirectory || source.directory}, `the directory ${describeFileError(error)}`);

        return [];
    });
    const files = [];

    for (const entry of entries.filter(({name}) => !IGNORED_NAME_PATTERN.test(name))) {
        const file = path.posix.join(relativeDirectory, entry.name);

        if (CONTENT_DIRECTORY_PATTERN.test(file) || (entry.isDirectory() && FILE_PATTERNS.media.test(file))) {
            files.push(...(await listEntries(source, file)));
        } else {
            files.push(entry.isDirectory() ? `${file}/` : file);
        }
    }

    return files.sort();
}

/**
 * Returns the relative paths of the content files by kind, and reports every other file as an omission.
 *
 * @returns {Promise<Record<keyof typeof FILE_PATTERNS, string[]>>}
 */
export async function listContentFiles(source) {
    const kinds = Object.keys(FILE_PATTERNS);
    const filesByKind = Object.fromEntries(kinds.map((kind) => [kind, []]));

    for (const file of await listEntries(source, '')) {
        const fileKind = kinds.find((kind) => FILE_PATTERNS[kind].test(file));

        if (fileKind === undefined) {
            source.addOmission(file, `the name is not recognized; expected ${EXPECTED_NAMES_BY_DIRECTORY[path.posix.dirname(file).toLowerCase()]}`);
        } else {
            filesByKind[fileKind].push(file);
        }
    }

    return filesByKind;
}
