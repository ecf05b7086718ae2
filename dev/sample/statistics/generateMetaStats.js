import {GLOBAL_REGION, RANKS} from '#core/feed/enums.js';
import {MIN_SAMPLE_MATCH_COUNT} from '#core/feed/statistics.js';
import {createSeededSampler} from '../seededSampler.js';
import {createHeroProfiles} from './heroProfiles.js';
import {POPULATION_BY_RANK, SHARE_BY_REGION} from './populations.js';

const TOTAL_PICK_COUNT = 40_000_000;
const EMPTY_FILTER = {rank: 'Warrior', region: 'Latin America'};

/** Returns a hero's change in win rate on each date: a random walk with momentum, which is 0 on the newest date. */
function generateTrend(heroId, dateCount) {
    const sampler = createSeededSampler(`trend ${heroId}`);
    const offsets = [0];
    let velocity = sampler.getNormal(0.003);

    while (offsets.length < dateCount) {
        offsets.unshift(0.9 * offsets[0] + velocity);
        velocity = 0.5 * velocity + sampler.getNormal(0.002);
    }

    return offsets;
}

/** Returns a hero's figures in one rank and region, with one element per date. */
function generateHeroSeries(profile, {rank, region}, dateCount) {
    const sampler = createSeededSampler(`meta ${profile.heroId} ${rank} ${region}`);
    const rankOffset = profile.skillEffect * POPULATION_BY_RANK[rank].skill;
    const regionOffset = region === GLOBAL_REGION ? 0 : createSeededSampler(`region ${profile.heroId} ${region}`).getNormal(0.006);

    return generateTrend(profile.heroId, dateCount).map((dateOffset) => {
        const offset = rankOffset + regionOffset + dateOffset;

        return {
            profile,
            winRate: 0.5 + profile.strength + offset + sampler.getNormal(profile.isRare ? 0.025 : 0.0008),
            pickWeight: Math.exp(profile.popularity + 14 * offset + sampler.getNormal(0.015)),
            banRate: 1 / (1 + Math.exp(-(profile.banLogOdds + 24 * offset + sampler.getNormal(0.02)))),
            rareMatchCount: Math.floor(sampler.getUniform(30, MIN_SAMPLE_MATCH_COUNT)),
        };
    });
}

function generateFilterStats(profiles, {rank, region}, dataDates) {
    const pickCount = TOTAL_PICK_COUNT * POPULATION_BY_RANK[rank].share * SHARE_BY_REGION[region];
    const heroSeries = profiles.map((profile) => generateHeroSeries(profile, {rank, region}, dataDates.length));

    return dataDates.flatMap((dataDate, dateIndex) => {
        const points = heroSeries.map((series) => series[dateIndex]).filter(({profile}) => profile.releaseDate <= dataDate);
        const totalPickWeight = points.reduce((sum, point) => sum + point.pickWeight, 0);

        return points.map(({profile, winRate, pickWeight, banRate, rareMatchCount}) => ({
            heroId: profile.heroId,
            rank,
            region,
            winRate: winRate.toFixed(5),
            pickRate: (pickWeight / totalPickWeight).toFixed(5),
            banRate: banRate.toFixed(5),
            matches: profile.isRare ? rareMatchCount : Math.round((pickCount * pickWeight) / totalPickWeight),
            dataDate,
        }));
    });
}

/** Returns the rows of meta.csv. A hero has no row before its release date. */
export function generateMetaStats(heroes, dataDates) {
    const profiles = createHeroProfiles(heroes);

    return RANKS.flatMap((rank) => Object.keys(SHARE_BY_REGION).map((region) => ({rank, region})))
        .filter(({rank, region}) => rank !== EMPTY_FILTER.rank || region !== EMPTY_FILTER.region)
        .flatMap((filter) => generateFilterStats(profiles, filter, dataDates));
}
