import {formatCount} from '../format/numbers.js';
import {starredHeroesRecord} from '../heroes/starredHeroesRecord.js';
import {formatMatchCount} from '../matches/matchLabels.js';
import {findMatchLogDefect, matchLogRecord} from '../matches/matchLogRecord.js';
import {quizScoresRecord} from '../quiz/quizScoresRecord.js';

/**
 * One record in a backup. Its value is a list of items.
 *
 * @typedef {object} BackupSection
 * @property {import('../records/recordFormat.js').RecordDefinition} definition
 * @property {(item: any) => string} getItemKey Identifies an item across phones.
 * @property {(localItem: any, importedItem: any) => any} mergeItem Returns `localItem` itself when `importedItem` adds nothing.
 * @property {(itemCount: number) => string} formatItemCount
 * @property {(value: unknown) => string | null} [findDefect] Tells the player what is invalid in `value`.
 */

function mergeQuizScore(localScore, importedScore) {
    const best = Math.max(localScore.best, importedScore.best);
    const lastPlayed = Date.parse(importedScore.lastPlayed) > Date.parse(localScore.lastPlayed) ? importedScore.lastPlayed : localScore.lastPlayed;

    return best === localScore.best && lastPlayed === localScore.lastPlayed ? localScore : {...localScore, best, lastPlayed};
}

/** @type {BackupSection[]} An import writes them in this order. */
export const BACKUP_SECTIONS = [
    {
        definition: matchLogRecord,
        getItemKey: (match) => match.id,
        mergeItem: (localMatch, importedMatch) => (importedMatch.updatedAt > localMatch.updatedAt ? importedMatch : localMatch),
        formatItemCount: formatMatchCount,
        findDefect: findMatchLogDefect,
    },
    {
        definition: quizScoresRecord,
        getItemKey: (score) => `${score.mode} ${score.length}`,
        mergeItem: mergeQuizScore,
        formatItemCount: (scoreCount) => formatCount(scoreCount, 'quiz score'),
    },
    {
        definition: starredHeroesRecord,
        getItemKey: (heroId) => heroId,
        mergeItem: (localHeroId) => localHeroId,
        formatItemCount: (heroCount) => formatCount(heroCount, 'starred hero', 'starred heroes'),
    },
];

/**
 * Merges `importedItems` into `localItems`. No local item is removed.
 *
 * @param {BackupSection} section
 * @returns {{items: unknown[], addedCount: number, updatedCount: number}}
 */
export function mergeItems({getItemKey, mergeItem}, localItems, importedItems) {
    const itemByKey = new Map(localItems.map((item) => [getItemKey(item), item]));
    const initialCount = itemByKey.size;
    let updatedCount = 0;

    for (const importedItem of importedItems) {
        const key = getItemKey(importedItem);
        const localItem = itemByKey.get(key);
        const mergedItem = localItem === undefined ? importedItem : mergeItem(localItem, importedItem);

        if (localItem !== undefined && mergedItem !== localItem) {
            updatedCount++;
        }

        itemByKey.set(key, mergedItem);
    }

    return {items: [...itemByKey.values()], addedCount: itemByKey.size - initialCount, updatedCount};
}
