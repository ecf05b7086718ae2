import {compareStrings, groupElements} from '../../../src/core/collections.js';
import {PERIOD_DAYS, RELATIONS} from '../../../src/core/feed/enums.js';
import {convertToFixedPoint, FIXED_POINT_SCALE} from '../../../src/core/feed/statistics.js';
import {readTables} from '../tables/readTable.js';
import {InvalidValue, rejectText} from '../values/invalidValue.js';
import {createEnumParser} from '../values/names.js';
import {createFractionParser, isPercentage, parseCount} from '../values/numbers.js';
import {HERO_COLUMN_ALIASES, MATCHES_FIELD, RANK_FIELD, UNIT_ADVICE} from './statisticsFields.js';
import {sortUniqueRows} from '../uniqueRows.js';

const MATCHUP_KEY = {
    field: 'otherHeroId',
    compareValues: (first, second) =>
        compareStrings(first.heroId, second.heroId) || compareStrings(first.otherHeroId, second.otherHeroId) || compareStrings(first.relation, second.relation),
    describeValues: ({heroId, otherHeroId, relation, rank, periodDays}) => `the ${relation} pair ${heroId}, ${otherHeroId} in ${rank} over ${periodDays} days`,
};

const parseSignedFraction = createFractionParser(-1, UNIT_ADVICE);

/** Returns the ValueParser for the scores of one file. They must share a unit, because 0.87 beside 2.11% can mean 87% or 0.87%. */
function createScoreParser() {
    let firstNonZeroText;

    return (text, format) => {
        const score = parseSignedFraction(text, format);

        if (score instanceof InvalidValue) {
            return score;
        }

        if (score !== 0) {
            firstNonZeroText ??= text;

            if (isPercentage(text, format) !== isPercentage(firstNonZeroText, format)) {
                return new InvalidValue(
                    `is ambiguous: the file has both ${firstNonZeroText} and ${text}. Write every score with %, or every score as a fraction`,
                );
            }
        }

        // At the precision of the matrix, both forms of /matchups agree.
        return convertToFixedPoint(score) / FIXED_POINT_SCALE;
    };
}

function parsePeriodDays(text, format) {
    const periodDays = parseCount(text.replace(/ ?d(?:ays)?$/i, ''), format);

    return PERIOD_DAYS.includes(periodDays) ? periodDays : rejectText(text, `must be one of ${PERIOD_DAYS.join(', ')}`);
}

async function readValidRows(source, file, parseHeroId) {
    const fields = {
        heroId: {parse: parseHeroId, aliases: HERO_COLUMN_ALIASES},
        otherHeroId: {parse: parseHeroId, aliases: ['otherHero', 'otherHeroName']},
        relation: {parse: createEnumParser(RELATIONS)},
        rank: RANK_FIELD,
        periodDays: {parse: parsePeriodDays, aliases: ['period', 'days']},
        score: {parse: createScoreParser()},
        matches: MATCHES_FIELD,
    };

    return (await readTables(source, [file], {fields})).rows.filter((row) => row.isValid);
}

/** Returns a list of MatchupStat records for each rank and period, sorted by pair and relation. */
export async function readMatchups(source, files, {parseHeroId}) {
    const rowsPerFile = [];

    for (const file of files) {
        rowsPerFile.push(await readValidRows(source, file, parseHeroId));
    }

    const rows = [].concat(...rowsPerFile);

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
