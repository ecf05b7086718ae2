import {compareStrings, groupElements} from '../../../src/core/collections.js';
import {readTables} from '../tables/readTable.js';
import {createPastDateParser} from '../values/dates.js';
import {parseRegion} from '../values/text.js';
import {checkRateUnits, createRateFields} from './metaRates.js';
import {checkRegionSpellings, unifyRegionSpellings} from './regionSpellings.js';
import {HERO_COLUMN_ALIASES, MATCHES_FIELD, RANK_FIELD, UNIT_ADVICE} from './statisticsFields.js';
import {sortUniqueRows} from '../uniqueRows.js';

const META_KEY = {
    field: 'heroId',
    compareValues: (first, second) => compareStrings(first.dataDate, second.dataDate) || compareStrings(first.heroId, second.heroId),
    describeValues: ({heroId, rank, region, dataDate}) => `${heroId} in ${rank}, ${region} on ${dataDate}`,
};

export function createMetaFields({parseHeroId, today, assumePercent = false, unitAdvice = UNIT_ADVICE}) {
    return {
        heroId: {parse: parseHeroId, aliases: HERO_COLUMN_ALIASES},
        rank: RANK_FIELD,
        region: {parse: parseRegion},
        ...createRateFields({assumePercent, unitAdvice}),
        matches: MATCHES_FIELD,
        dataDate: {parse: createPastDateParser(today), aliases: ['date']},
    };
}

/** Returns the valid `rows` of a table with the meta fields, each with a MetaStat as its values. */
export function convertMetaRows(source, rows, unitAdvice = UNIT_ADVICE) {
    const validRows = rows.filter((row) => row.isValid);
    checkRateUnits(source, validRows, unitAdvice);

    return validRows.map(({file, line, values}) => ({
        file,
        line,
        values: {
            heroId: values.heroId,
            rank: values.rank,
            region: values.region,
            winRate: values.winRate?.fraction ?? null,
            pickRate: values.pickRate?.fraction ?? null,
            banRate: values.banRate?.fraction ?? null,
            matches: values.matches ?? null,
            dataDate: values.dataDate,
        },
    }));
}

export async function readMetaRows(source, files, {parseHeroId}) {
    const {rows} = await readTables(source, files, {fields: createMetaFields({parseHeroId, today: source.today})});

    return convertMetaRows(source, rows);
}

/** Returns a list of MetaStat records for each rank and region in `rows`, sorted by date and hero, and reports duplicates. */
export function groupMetaRows(source, rows) {
    unifyRegionSpellings(rows);
    checkRegionSpellings(source, rows);

    const tables = groupElements(rows, ({values}) => `${values.rank} ${values.region}`);

    return [...tables.values()].map((tableRows) => sortUniqueRows(source, tableRows, META_KEY).map((row) => row.values));
}
