import {GLOBAL_REGION} from '#core/feed/enums.js';

/** `share` is the rank's fraction of all matches. `skill` runs from -1 for beginners to 1 for the best players. */
export const POPULATION_BY_RANK = {
    All: {share: 1, skill: 0},
    Warrior: {share: 0.03, skill: -1},
    Elite: {share: 0.05, skill: -0.8},
    Master: {share: 0.08, skill: -0.6},
    Grandmaster: {share: 0.13, skill: -0.35},
    Epic: {share: 0.25, skill: -0.1},
    Legend: {share: 0.21, skill: 0.15},
    Mythic: {share: 0.16, skill: 0.45},
    MythicHonor: {share: 0.06, skill: 0.75},
    MythicGlory: {share: 0.03, skill: 1},
};

export const SHARE_BY_REGION = {[GLOBAL_REGION]: 1, 'Southeast Asia': 0.52, Europe: 0.18, 'North America': 0.12, 'Latin America': 0.18};
