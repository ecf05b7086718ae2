// The records of the feed. A date is `YYYY-MM-DD`, a datetime is ISO 8601 in UTC, and a URL is a path relative to the feed's base URL.

/**
 * @typedef {object} Hero
 * @property {string} id
 * @property {string} name
 * @property {string[]} aliases
 * @property {string[]} roles
 * @property {string[]} lanes
 * @property {string | null} portraitUrl
 * @property {{key: string, value: number}[]} attributes
 * @property {{durability: number, offense: number, abilityEffects: number, difficulty: number}} scores Integers from 0 to 100.
 * @property {string} lore Plain text with a blank line between paragraphs; empty for a hero without lore.
 * @property {string | null} releaseDate
 */

/**
 * @typedef {{id: string, heroId: string, order: number, name: string, iconUrl: string | null, cooldownSec: number | null, description: string}} Skill
 * @typedef {{id: string, heroId: string, title: string, steps: string[]}} Combo
 * @typedef {{id: string, name: string, iconUrl: string | null}} Item
 * @typedef {{heroes: Hero[], skills: Skill[], combos: Combo[], items: Item[]}} Roster The body of /heroes.
 * @typedef {{id: string, heroId: string, sourceLabel: string, patch: string, itemIds: string[], emblem: string, spell: string}} Build
 * @typedef {{id: string, imageUrl: string, artistHandle: string, heroId: string | null, addedAt: string}} FanArt
 */

/**
 * @typedef {object} MetaStat
 * @property {string} heroId
 * @property {string} rank
 * @property {string} region
 * @property {number | null} winRate A fraction from 0 to 1, like the other rates.
 * @property {number | null} pickRate
 * @property {number | null} banRate
 * @property {number | null} matches
 * @property {string} dataDate
 */

/**
 * @typedef {object} MatchupStat
 * @property {string} heroId
 * @property {string} otherHeroId
 * @property {'counter' | 'synergy'} relation
 * @property {string} rank
 * @property {7 | 14 | 30} periodDays
 * @property {number} score The change in the win rate of `heroId`, from -1 to 1.
 * @property {number | null} matches
 */

/**
 * @typedef {object} MatchupMatrix
 * @property {string[]} heroIds The heroes that have at least one pair; empty when the rank and period have no data.
 * @property {(number | null)[][]} counter `counter[row][column]` is the fixed-point score of `heroIds[row]` against `heroIds[column]`.
 * @property {(number | null)[][]} synergy
 * @property {{counter: number[], synergy: number[]}} lowSampleIndexes `row * heroIds.length + column` of each pair under 100 matches, ascending.
 * @property {boolean} hasMatchCounts False when no pair has a match count.
 */

/**
 * @typedef {object} Trends
 * @property {string[]} dataDates At most 14, oldest first.
 * @property {string[]} heroIds
 * @property {(number | null)[][]} winRate `winRate[heroIndex][dateIndex]` is a fixed-point rate.
 * @property {(number | null)[][]} pickRate
 * @property {(number | null)[][]} banRate
 */

/**
 * @typedef {object} Guide
 * @property {string} id
 * @property {string} heroId
 * @property {'article' | 'video'} kind
 * @property {string} title
 * @property {string | null} body Sanitized HTML.
 * @property {string | null} videoId
 * @property {string} publishedAt A date.
 */

/**
 * @typedef {object} NewsPost
 * @property {string} id
 * @property {'patch' | 'event' | 'esports' | 'newContent' | 'skin' | 'fairPlay'} category
 * @property {string} title
 * @property {string} body Sanitized HTML.
 * @property {string[]} imageUrls
 * @property {{label: string, diamonds: number}[]} costs
 * @property {string[]} tips
 * @property {string[]} heroIds
 * @property {string} publishedAt A datetime.
 */

export {};
