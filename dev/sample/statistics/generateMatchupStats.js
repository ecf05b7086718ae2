import {PERIOD_DAYS, RANKS, RELATIONS} from '#core/feed/enums.js';
import {createSeededSampler} from '../seededSampler.js';
import {createHeroProfiles} from './heroProfiles.js';
import {POPULATION_BY_RANK} from './populations.js';

const DAILY_MATCH_COUNT_PER_PAIR = 6000;
const RARE_HERO_PICK_WEIGHT = 0.004;
const EMPTY_FILTER = {rank: 'Warrior', periodDays: 7};

const FILTERS = RANKS.flatMap((rank) => PERIOD_DAYS.map((periodDays) => ({rank, periodDays}))).filter(
    ({rank, periodDays}) => rank !== EMPTY_FILTER.rank || periodDays !== EMPTY_FILTER.periodDays,
);

function getPickWeight(profile) {
    return profile.isRare ? RARE_HERO_PICK_WEIGHT : Math.exp(profile.popularity);
}

function generatePairStats(profile, otherProfile, relation) {
    const sampler = createSeededSampler(`${relation} ${profile.heroId} ${otherProfile.heroId}`);
    const isDecisivePair = sampler.getUniform(0, 1) < 0.08;
    const baseScore = sampler.getNormal(isDecisivePair ? 0.03 : 0.0105);
    const skillEffect = sampler.getNormal(0.004);
    const recentChange = sampler.getNormal(0.003);
    const dailyMatchCount = DAILY_MATCH_COUNT_PER_PAIR * getPickWeight(profile) * getPickWeight(otherProfile);

    return FILTERS.map(({rank, periodDays}) => {
        const {share, skill} = POPULATION_BY_RANK[rank];
        const score = baseScore + skillEffect * skill + (recentChange * PERIOD_DAYS[0]) / periodDays + sampler.getNormal(0.001);

        return {
            heroId: profile.heroId,
            otherHeroId: otherProfile.heroId,
            relation,
            rank,
            periodDays,
            score: Number(score.toFixed(4)),
            matches: Math.ceil(dailyMatchCount * share * periodDays),
        };
    });
}

/** Returns the rows of matchups.csv. Each pair has one direction only, because the matrix builder fills the reverse. */
export function generateMatchupStats(heroes) {
    const profiles = createHeroProfiles(heroes);
    const pairs = profiles.flatMap((profile, index) => profiles.slice(index + 1).map((otherProfile) => [profile, otherProfile]));

    return pairs.flatMap(([profile, otherProfile]) => RELATIONS.flatMap((relation) => generatePairStats(profile, otherProfile, relation)));
}
