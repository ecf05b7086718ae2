import {createSeededSampler} from '../seededSampler.js';

const RARE_HERO_COUNT = 3;

function createProfile(hero) {
    const sampler = createSeededSampler(`profile ${hero.id}`);
    const strength = 0.055 * Math.tanh(sampler.getNormal(0.55));
    const popularity = sampler.getNormal(0.7) + 8 * strength;

    return {
        heroId: hero.id,
        releaseDate: hero.releaseDate,
        strength,
        popularity,
        // A difficult hero wins more in the high ranks.
        skillEffect: (Number(hero.difficulty) - 50) / 3000 + sampler.getNormal(0.004),
        banLogOdds: -3 + 28 * strength + 0.8 * popularity + sampler.getNormal(0.9),
    };
}

/**
 * Returns what all statistics of a hero have in common. `strength` is its win rate minus 0.5, and `popularity` the logarithm of its pick weight.
 * The least popular heroes are rare: they have a low sample in every rank and region.
 */
export function createHeroProfiles(heroes) {
    const profiles = heroes.map(createProfile);
    const rareProfiles = profiles.toSorted((first, second) => first.popularity - second.popularity).slice(0, RARE_HERO_COUNT);

    return profiles.map((profile) => ({...profile, isRare: rareProfiles.includes(profile)}));
}
