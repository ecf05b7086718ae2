import {createQuizScore} from '#test/support/backupFixtures.js';
import {createMatch} from '#test/support/factories.js';
import {createMatches} from '#test/support/matchFixtures.js';
import {BACKUP_SECTIONS, mergeItems} from '../backupSections.js';

const [matchSection, quizSection, starredSection] = BACKUP_SECTIONS;
const LATER_TIME = '2027-01-09T12:00:00.000Z';

test('adds unknown matches and keeps those that the backup lacks', () => {
    const matches = createMatches([{}, {}, {}]);

    expect(mergeItems(matchSection, matches.slice(0, 2), matches.slice(1))).toEqual({items: matches, addedCount: 1, updatedCount: 0});
});

test('replaces a match with its newer version', () => {
    const newerMatch = createMatch({kills: 9, updatedAt: LATER_TIME});

    expect(mergeItems(matchSection, [createMatch()], [newerMatch])).toEqual({items: [newerMatch], addedCount: 0, updatedCount: 1});
});

test('keeps a match that was edited after the backup', () => {
    const newerMatch = createMatch({kills: 9, updatedAt: LATER_TIME});

    expect(mergeItems(matchSection, [newerMatch], [createMatch()])).toEqual({items: [newerMatch], addedCount: 0, updatedCount: 0});
});

test('keeps the higher best score and the later lastPlayed', () => {
    const {items} = mergeItems(quizSection, [createQuizScore({best: 9})], [createQuizScore({best: 4, lastPlayed: LATER_TIME})]);

    expect(items).toEqual([createQuizScore({best: 9, lastPlayed: LATER_TIME})]);
});

test('keeps one quiz score per mode and length', () => {
    expect(mergeItems(quizSection, [createQuizScore()], [createQuizScore(), createQuizScore({length: 20})])).toMatchObject({addedCount: 1, updatedCount: 0});
});

test('takes the union of the starred heroes', () => {
    expect(mergeItems(starredSection, ['aldric', 'brumm'], ['brumm', 'corvo', 'corvo'])).toEqual({
        items: ['aldric', 'brumm', 'corvo'],
        addedCount: 1,
        updatedCount: 0,
    });
});
