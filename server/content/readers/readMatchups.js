import {PERIOD_DAYS, RELATIONS} from '../../../src/core/feed/enums.js';
import {convertToFixedPoint, FIXED_POINT_SCALE} from '../../../src/core/feed/statistics.js';
import {compareStrings, groupElements} from '../collections.js';
import {readTables} from '../tables/readTable.js';
import {InvalidValue, rejectText} from '../values/invalidValue.js';
import {createEnumParser} from '../values/names.js';
import {createFractionParser, parseCount} from '../values/numbers.js';
import {HERO_COLUMN_ALIASES, MATCHES_FIELD, RANK_FIELD, UNIT_ADVICE} from './statisticsFields.js';
import {sortUniqueRows} from '../uniqueRows.js';

const MATCHUP_KEY = {
    field: 'otherHeroId',
    compareValues: (first, second) =>
        compareStrings(first.heroId, second.heroId) || compareStrings(first.otherHeroId, second.otherHeroId) || compareStrings(first.relation, second.relation),
    describeValues: ({heroId, otherHeroId, relation, rank, periodDays}) => `the ${relation} pair ${heroId}, ${otherHeroId} in ${rank} over ${periodDays} days`,
};

const parseSignedFraction = createFractionParser(-1, UNIT_ADVICE);

/** Rounds the score to the precision of the matrix, so that both forms of /matchups agree. */
function parseScore(text, format) {
    const score = parseSignedFraction(text, format);

    return score instanceof InvalidValue ? score : convertToFixedPoint(score) / FIXED_POINT_SCALE;
}

function parsePeriodDays(text, format) {
    const periodDays = parseCount(text.replace(/ ?d(?:ays)?$/i, ''), format);

    return PERIOD_DAYS.includes(periodDays) ? periodDays : rejectText(text, `must be one of ${PERIOD_DAYS.join(', ')}`);
}

/** Returns a list of MatchupStat records for each rank and period, sorted by pair and relation. */
export async function readMatchups(source, files, {parseHeroId}) {
    const fields = {
        heroId: {parse: parseHeroId, aliases: HERO_COLUMN_ALIASES},
        otherHeroId: {parse: parseHeroId, aliases: ['otherHero', 'otherHeroName']},
        relation: {parse: createEnumParser(RELATIONS)},
        rank: RANK_FIELD,
        periodDays: {parse: parsePeriodDays, aliases: ['period', 'days']},
        score: {parse: parseScore},
        matches: MATCHES_FIELD,
    };
    const rows = (await readTables(source, files, {fields})).rows.filter((row) => row.isValid);

    for (const {file, line, values} of rows) {
        values.matches ??= null;

        if (values.heroId === values.otherHeroId) {
            source.addError({file, line, field: 'otherHeroId'}, `must differ from heroId, received "${values.heroId}" for both`);
        }
    }

    const rankGroups = [...groupElements(rows, (row) => row.values.rank).values()];
    const tables = rankGroups.flatMap((rankRows) => [...groupElements(rankRows, (row) => row.values.periodDays).values()]);

    return tables.map((tableRows) => sortUniqueRows(source, tableRows, MATCHUP_KEY).map((row) => row.values));
}
