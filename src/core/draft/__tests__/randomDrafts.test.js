import {buildMatchupMatrix} from '#core/feed/buildMatchupMatrix.js';
import {LANES, RELATIONS} from '#core/feed/enums.js';
import {createSeededRandomSource} from '#test/fakes/seededRandomSource.js';
import {createHero, createMatchupStat, createMetaStat} from '#test/support/factories.js';
import {listBestPicks} from '../bestPicks.js';
import {listGeneralPicks, listSuggestions} from '../suggestions.js';
import {createReferenceRanker} from './referenceRankings.js';

const {getInteger} = createSeededRandomSource(5);
const getLane = () => LANES[getInteger(LANES.length)];

// Coarse values produce many ties. Some heroes lack statistics, and each direction of a pair is missing half of the time.
const heroes = Array.from({length: 60}, (_, index) =>
    createHero({name: `Hero ${99 - index}`, lanes: index % 2 === 0 ? [getLane()] : [...new Set([getLane(), getLane()])]}),
);
const stats = heroes
    .slice(4)
    .map((hero) => createMetaStat({heroId: hero.id, winRate: getInteger(15) === 0 ? null : (45 + getInteger(11)) / 100, matches: getInteger(1000)}));
const pairs = heroes.flatMap((hero) => heroes.filter((otherHero) => otherHero !== hero).map((otherHero) => ({heroId: hero.id, otherHeroId: otherHero.id})));
const matchups = RELATIONS.flatMap((relation) =>
    pairs.filter(() => getInteger(2) === 0).map((pair) => createMatchupStat({...pair, relation, score: (getInteger(13) - 6) / 200})),
);
const matrix = buildMatchupMatrix(matchups);
const rankByReference = createReferenceRanker({heroes, matchups, stats});

function createRandomInput(lane) {
    const pool = [...heroes];
    const drawHeroes = (count) => Array.from({length: count}, () => pool.splice(getInteger(pool.length), 1)[0]);
    const teams = {ally: drawHeroes(getInteger(6)), enemy: drawHeroes(getInteger(6)), ban: drawHeroes(1 + getInteger(10))};
    const myHeroIds = getInteger(5) === 0 ? new Set(heroes.filter(() => getInteger(2) === 0).map((hero) => hero.id)) : null;

    return {heroes, matrix, stats, teams, lane, myHeroIds};
}

/** Returns the app's rankings in the form of the reference. */
function rankByApp(input) {
    const addSums = (rows, divisor) => rows.map((row) => ({...row, sum: Math.round((row.score ?? 0) * divisor * 10000)}));

    return {
        counter: addSums(listSuggestions(input, 'counter'), input.teams.enemy.length),
        synergy: addSums(listSuggestions(input, 'synergy'), input.teams.ally.length),
        bestPick: addSums(listBestPicks(input), 1),
    };
}

function serializeRankings({counter, synergy, bestPick}) {
    const listFields = (row) => [row.hero.id, row.sum, row.isLaneTaken];

    return JSON.stringify({counter: counter.map(listFields), synergy: synergy.map(listFields), bestPick: bestPick.map((row) => [row.hero.id, row.sum])});
}

const inputsWithLane = Array.from({length: 5000}, () => createRandomInput(getLane()));
const inputsWithoutLane = Array.from({length: 1000}, () => createRandomInput(null));

test.each([
    ['5,000 drafts with a lane', inputsWithLane],
    ['1,000 drafts without a lane', inputsWithoutLane],
])('all three rankings equal the reference in %s', (_, inputs) => {
    for (const input of inputs) {
        expect(serializeRankings(rankByApp(input))).toBe(serializeRankings(rankByReference(input)));
    }
});

test('no suggestion is banned, placed or off-lane in 5,000 drafts', () => {
    const unusableRows = inputsWithLane.flatMap((input) => {
        const placedHeroes = Object.values(input.teams).flat();
        const rows = [...Object.values(rankByApp(input)).flat(), ...listGeneralPicks(input)];

        return rows.filter(({hero}) => placedHeroes.includes(hero) || !hero.lanes.includes(input.lane));
    });

    expect(unusableRows).toEqual([]);
});
