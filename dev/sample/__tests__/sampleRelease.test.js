import {gunzipSync} from 'node:zlib';
import {GLOBAL_REGION, LANES, NEWS_CATEGORIES, PERIOD_DAYS, RANKS, RELATIONS} from '#core/feed/enums.js';
import {BUILDS_KEY, FAN_ART_KEY, getMatrixKey, getMetaKey, getTrendsKey, GUIDES_KEY, HEROES_KEY, NEWS_KEY, REGIONS_KEY} from '#core/feed/feedKeys.js';
import {FIXED_POINT_SCALE, isLowSample} from '#core/feed/statistics.js';
import {buildRelease} from '../../../server/content/buildRelease.js';
import {generateSample} from '../generateSample.js';

const REGIONS = ['Global', 'Southeast Asia', 'Europe', 'North America', 'Latin America'];

let buildResult;

function readBody(feedKey) {
    return JSON.parse(gunzipSync(buildResult.release.resources.get(feedKey).gzipBody));
}

function listRates(rateKey, rank = 'Mythic', region = GLOBAL_REGION) {
    const stats = readBody(getMetaKey(rank, region)).sort((first, second) => first.heroId.localeCompare(second.heroId));

    return stats.map((stat) => stat[rateKey]);
}

/** Returns the distinct numbers of `records` that the heroes have. */
function listCountsPerHero(records) {
    return [...new Set(readBody(HEROES_KEY).heroes.map((hero) => records.filter((record) => record.heroId === hero.id).length))].sort();
}

function calculateShare(values, predicate) {
    return values.filter(predicate).length / values.length;
}

beforeAll(async () => {
    buildResult = await buildRelease(await generateSample());
});

test('the sample is valid content, with nothing left out', () => {
    expect([...buildResult.errors, ...buildResult.omissions]).toEqual([]);
});

describe('roster', () => {
    test('has 60 heroes, each with its own portrait', () => {
        const portraitUrls = readBody(HEROES_KEY).heroes.map((hero) => hero.portraitUrl);

        expect(portraitUrls).toHaveLength(60);
        expect(new Set(portraitUrls.filter(Boolean)).size).toBe(60);
    });

    test.each(LANES)('has at least 12 heroes in the %s lane', (lane) => {
        expect(readBody(HEROES_KEY).heroes.filter((hero) => hero.lanes.includes(lane)).length).toBeGreaterThanOrEqual(12);
    });

    test.each([
        ['two roles', (hero) => hero.roles.length === 2],
        ['two lanes', (hero) => hero.lanes.length === 2],
        ['punctuation in the name', (hero) => /\p{P}/u.test(hero.name)],
    ])('has several heroes with %s', (_, predicate) => {
        expect(readBody(HEROES_KEY).heroes.filter(predicate).length).toBeGreaterThan(1);
    });

    test('gives each hero 80 to 150 words of lore', () => {
        const wordCounts = readBody(HEROES_KEY).heroes.map((hero) => [hero.id, hero.lore.split(/\s+/).length]);

        expect(wordCounts.filter(([, wordCount]) => wordCount < 80 || wordCount > 150)).toEqual([]);
    });

    test('gives each hero four skills with icons', () => {
        expect(listCountsPerHero(readBody(HEROES_KEY).skills.filter((skill) => skill.iconUrl))).toEqual([4]);
    });

    test('gives each hero one or two combos', () => {
        expect([1, 2]).toEqual(expect.arrayContaining(listCountsPerHero(readBody(HEROES_KEY).combos)));
    });

    test('gives each hero two builds', () => {
        expect(listCountsPerHero(readBody(BUILDS_KEY))).toEqual([2]);
    });

    test('has at least 30 items with icons', () => {
        expect(readBody(HEROES_KEY).items.filter((item) => item.iconUrl).length).toBeGreaterThanOrEqual(30);
    });
});

describe('editorial content', () => {
    test('has a written guide for each hero', () => {
        expect(listCountsPerHero(readBody(GUIDES_KEY).filter((guide) => guide.kind === 'article'))).not.toContain(0);
    });

    test('has three videos under 300 KB', () => {
        const videos = [...buildResult.release.media.values()].filter((mediaFile) => mediaFile.contentType === 'video/mp4');

        expect(videos.map((video) => video.byteLength < 300000)).toEqual([true, true, true]);
    });

    test('has 18 news posts across all categories', () => {
        const categories = readBody(NEWS_KEY).map((post) => post.category);

        expect(categories).toHaveLength(18);
        expect(new Set(categories)).toEqual(new Set(NEWS_CATEGORIES));
    });

    test('has 16 different pieces of fan art', () => {
        expect(new Set(readBody(FAN_ART_KEY).map((piece) => piece.imageUrl)).size).toBe(16);
    });
});

describe('meta statistics', () => {
    test('cover five regions', () => {
        expect(new Set(readBody(REGIONS_KEY))).toEqual(new Set(REGIONS));
    });

    test('are absent only for Warrior in Latin America', () => {
        const feedKeys = RANKS.flatMap((rank) => REGIONS.map((region) => getMetaKey(rank, region)));

        expect(feedKeys.filter((feedKey) => !buildResult.release.resources.has(feedKey))).toEqual([getMetaKey('Warrior', 'Latin America')]);
    });

    test('cover 14 data dates', () => {
        expect(readBody(getTrendsKey('Mythic', 'Europe')).dataDates).toHaveLength(14);
    });

    test('have win rates mostly from 44% to 57%', () => {
        expect(calculateShare(listRates('winRate'), (winRate) => winRate >= 0.44 && winRate <= 0.57)).toBeGreaterThan(0.9);
    });

    test.each(['pickRate', 'banRate'])('have a long-tailed %s', (rateKey) => {
        const sortedRates = listRates(rateKey).sort((first, second) => first - second);

        expect(sortedRates.at(-1)).toBeGreaterThan(3 * sortedRates[sortedRates.length / 2]);
    });

    test('keep a hero on the same side of 50% across ranks and regions', () => {
        const otherWinRates = listRates('winRate', 'Epic', 'Europe');

        expect(calculateShare(listRates('winRate'), (winRate, index) => Math.sign(winRate - 0.5) === Math.sign(otherWinRates[index] - 0.5))).toBeGreaterThan(
            0.75,
        );
    });

    test('change little from one data date to the next', () => {
        const changes = readBody(getTrendsKey('Mythic', GLOBAL_REGION)).winRate.map((series) => (series.at(-1) - series.at(-2)) / FIXED_POINT_SCALE);

        expect(calculateShare(changes, (change) => change !== 0 && Math.abs(change) < 0.01)).toBeGreaterThan(0.85);
    });

    test('have three low-sample heroes in the default filter', () => {
        expect(readBody(getMetaKey('All', GLOBAL_REGION)).filter((stat) => isLowSample(stat.matches))).toHaveLength(3);
    });
});

describe('matchup statistics', () => {
    test('are absent only for Warrior at 7 days', () => {
        const feedKeys = RANKS.flatMap((rank) => PERIOD_DAYS.map((periodDays) => getMatrixKey(rank, periodDays)));

        expect(feedKeys.filter((feedKey) => !buildResult.release.resources.has(feedKey))).toEqual([getMatrixKey('Warrior', 7)]);
    });

    test.each(RELATIONS)('have %s scores mostly within ±0.022', (relation) => {
        const scores = readBody(getMatrixKey('Mythic', 7))[relation].flat();

        expect(calculateShare(scores, (score) => Math.abs(score / FIXED_POINT_SCALE) <= 0.022)).toBeCloseTo(0.9, 1);
    });

    test.each([
        ['counter', -1],
        ['synergy', 1],
    ])('give the reverse of a %s pair its score times %d', (relation, factor) => {
        const table = readBody(getMatrixKey('Mythic', 7))[relation];

        expect(table.every((scores, row) => scores.every((score, column) => row === column || score === factor * table[column][row]))).toBe(true);
    });

    test('keep the sign of a counter score across ranks and periods', () => {
        const scores = readBody(getMatrixKey('Mythic', 7)).counter.flat();
        const otherScores = readBody(getMatrixKey('Epic', 30)).counter.flat();

        expect(calculateShare(scores, (score, index) => Math.sign(score) === Math.sign(otherScores[index]))).toBeGreaterThan(0.8);
    });

    test('have a few low-sample pairs', () => {
        const {heroIds, lowSampleIndexes} = readBody(getMatrixKey('Mythic', 7));

        expect(lowSampleIndexes.counter.length).toBeGreaterThan(0);
        expect(lowSampleIndexes.counter.length).toBeLessThan(0.1 * heroIds.length ** 2);
    });
});
