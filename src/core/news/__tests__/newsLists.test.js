import {createFanArt, createHero, createNewsPost, createRoster} from '#test/support/factories.js';
import {listPosts, listRelatedHeroes, sortFanArt} from '../newsLists.js';

const POSTS = Object.freeze([
    createNewsPost({id: 'old-skin', category: 'skin', publishedAt: '2026-12-31T23:00:00.000Z'}),
    createNewsPost({id: 'new-skin', category: 'skin', publishedAt: '2027-01-08T09:00:00.000Z'}),
    createNewsPost({id: 'patch', category: 'patch', publishedAt: '2027-01-08T08:00:00.000Z'}),
]);

function listIds(records) {
    return records.map((record) => record.id);
}

test('lists every post, newest first, without a category', () => {
    expect(listIds(listPosts(POSTS, null))).toEqual(['new-skin', 'patch', 'old-skin']);
});

test('lists only the posts of a category', () => {
    expect(listIds(listPosts(POSTS, 'skin'))).toEqual(['new-skin', 'old-skin']);
});

test('sorts fan art newest first', () => {
    const pieces = [createFanArt({id: 'old', addedAt: '2026-12-30'}), createFanArt({id: 'new', addedAt: '2027-01-02'})];

    expect(listIds(sortFanArt(pieces))).toEqual(['new', 'old']);
});

test('skips a related hero that the roster lacks', () => {
    const roster = createRoster({heroes: [createHero()]});

    expect(listIds(listRelatedHeroes(roster, createNewsPost({heroIds: ['unreleased', 'aldric']})))).toEqual(['aldric']);
});

test('lists no related heroes before the roster has loaded', () => {
    expect(listRelatedHeroes(null, createNewsPost({heroIds: ['aldric']}))).toEqual([]);
});
