export const ABILITY_LABELS = {durability: 'Durability', offense: 'Offense', abilityEffects: 'Ability Effects', difficulty: 'Difficulty'};
export const RATE_LABELS = {winRate: 'Win', pickRate: 'Pick', banRate: 'Ban'};

/** Returns the display name of `rank`: "MythicGlory" is "Mythic Glory". */
export function formatRank(rank) {
    return rank === 'All' ? 'All ranks' : rank.replace(/([a-z])([A-Z])/g, '$1 $2');
}

export function formatRankAndRegion({rank, region}) {
    return `${formatRank(rank)} · ${region}`;
}

export function formatRoles(hero) {
    return hero.roles.join(' / ');
}
