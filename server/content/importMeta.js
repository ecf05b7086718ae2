import {rename, writeFile} from 'node:fs/promises';
import path from 'node:path';
import Papa from 'papaparse';
import {normalizeName} from '../../src/core/heroes/normalizeName.js';
import {createContentSource, listFindings} from './contentSource.js';
import {listContentFiles} from './files/listContentFiles.js';
import {readHeroTable} from './readers/readHeroes.js';
import {convertMetaRows, createMetaFields, groupMetaRows, readMetaRows} from './readers/readMeta.js';
import {UNIT_ADVICE} from './readers/statisticsFields.js';
import {readTables} from './tables/readTable.js';
import {InvalidValue} from './values/invalidValue.js';
import {parseField} from './values/parseField.js';

const IMPORT_UNIT_ADVICE = `${UNIT_ADVICE}, or pass --percent`;
const OPTION_NAME_BY_KEY = {dataDate: 'date', rank: 'rank', region: 'region'};

/** Returns the values that `options` give to every row, and the fields that remain to be read from the table. */
function applyOptions(source, file, metaFields, options) {
    const fields = {...metaFields};
    const optionValues = {};

    for (const [key, optionName] of Object.entries(OPTION_NAME_BY_KEY)) {
        if (options[optionName] === undefined) {
            fields[key] = {...fields[key], missingAdvice: `Pass --${optionName}`};
        } else {
            optionValues[key] = parseField(fields[key], options[optionName].trim(), {decimalMark: '.'});
            delete fields[key];
        }

        if (optionValues[key] instanceof InvalidValue) {
            source.addError({file, field: `--${optionName}`}, optionValues[key].problem);
        }
    }

    return {fields, optionValues};
}

async function readInputRows(source, file, parseHeroId, options) {
    const metaFields = createMetaFields({parseHeroId, today: source.today, assumePercent: options.percent, unitAdvice: IMPORT_UNIT_ADVICE});
    const {fields, optionValues} = applyOptions(source, file, metaFields, options);
    const {rows} = await readTables(source, [file], {fields});

    if (rows.length === 0 && source.errors.length === 0) {
        source.addError({file}, 'the file has no rows below its header');
    }

    const completedRows = rows.map((row) => ({...row, values: {...row.values, ...optionValues}}));

    return convertMetaRows(source, completedRows, IMPORT_UNIT_ADVICE);
}

/** Names the file after the newest date, and after the rank and region when all `stats` share them. */
function getOutputFile(stats) {
    const listDistinctValues = (key) => [...new Set(stats.map((stat) => stat[key]))].sort();
    const sharedValues = [listDistinctValues('rank'), listDistinctValues('region')].filter((values) => values.length === 1).flat();

    return `${['meta', listDistinctValues('dataDate').at(-1), ...sharedValues.map(normalizeName)].join('-')}.csv`;
}

async function writeMetaFile(directory, file, stats) {
    const temporaryPath = path.join(directory, `.${file}.${process.pid}.tmp`);

    // Without a BOM, spreadsheets read UTF-8 in a legacy encoding. ASCII needs none.
    const csv = `${Papa.unparse(stats, {newline: '\n', escapeFormulae: true})}\n`;
    await writeFile(temporaryPath, /\P{ASCII}/u.test(csv) ? Papa.BYTE_ORDER_MARK + csv : csv);
    await rename(temporaryPath, path.join(directory, file));
}

/**
 * Converts the table `inputFile` to a new meta*.csv file in the content directory `options.into`. Writes nothing when there are errors.
 *
 * @param {{into: string, rank?: string, region?: string, date?: string, percent?: boolean, overwrite?: boolean, now?: number}} options
 * @returns {Promise<{errors: object[], omissions: object[], output: {file: string, rowCount: number} | null}>}
 */
export async function importMeta(inputFile, {into: contentDirectory, overwrite = false, now = Date.now(), ...options}) {
    const contentSource = createContentSource(contentDirectory, now);
    const files = await listContentFiles(contentSource);
    const heroTable = await readHeroTable(contentSource, files.heroes);

    if (contentSource.errors.length > 0) {
        return {errors: listFindings(contentSource).errors, omissions: [], output: null};
    }

    const inputSource = createContentSource('.', now);
    const rows = await readInputRows(inputSource, inputFile, heroTable.parseHeroId, options);

    if (inputSource.errors.length > 0) {
        return {...listFindings(inputSource), output: null};
    }

    const stats = rows.map((row) => row.values);
    const defaultFile = getOutputFile(stats);
    const existingFile = files.meta.find((file) => file.toLowerCase() === defaultFile);

    if (existingFile !== undefined && !overwrite) {
        inputSource.addError({file: existingFile}, 'the file already exists. Pass --overwrite to replace it');
    } else {
        const otherFiles = files.meta.filter((file) => file !== existingFile);

        // Reports the rows that another meta file already has.
        groupMetaRows(inputSource, [...(await readMetaRows(contentSource, otherFiles, heroTable)), ...rows]);
    }

    if (inputSource.errors.length > 0) {
        return {...listFindings(inputSource), output: null};
    }

    const file = existingFile ?? defaultFile;
    await writeMetaFile(contentDirectory, file, stats);

    return {...listFindings(inputSource), output: {file, rowCount: stats.length}};
}
