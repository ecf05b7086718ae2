import {createBuild, createGuide, createItem, createNewsPost, createSkill} from '#test/support/factories.js';
import {LANES} from '../../feed/enums.js';
import {formatCooldown, formatLane, listHeroBuilds, listHeroGuides, listHeroNews, listHeroSkills, listLoreParagraphs} from '../heroContent.js';

function listIds(records) {
    return records.map(({id}) => id);
}

test('lists one hero’s skills in numeric order', () => {
    const skills = [createSkill({id: 'tenth', order: 10}), createSkill({id: 'other', heroId: 'ankhet'}), createSkill({id: 'second', order: 2})];

    expect(listIds(listHeroSkills(skills, 'aldric'))).toEqual(['second', 'tenth']);
});

test.each([
    [null, 'Passive'],
    [0, 'No cooldown'],
    [0.25, '0.25 s'],
    [42, '42 s'],
])('formats the cooldown %p as %p', (cooldownSec, expectedText) => {
    expect(formatCooldown(cooldownSec)).toBe(expectedText);
});

test('adds "lane" only to the three lanes of the map', () => {
    expect(LANES.map(formatLane)).toEqual(['EXP lane', 'Jungle', 'Mid lane', 'Gold lane', 'Roam']);
});

test('keeps a build’s item order, with null for an unknown item', () => {
    const blade = createItem({id: 'blade'});
    const build = createBuild({itemIds: ['blade', 'removed', 'blade']});

    expect(listHeroBuilds([build], [blade], 'aldric')[0].items).toEqual([blade, null, blade]);
});

test('lists one hero’s guides newest first', () => {
    const guides = [createGuide({id: 'old', publishedAt: '2026-12-31'}), createGuide({id: 'new'}), createGuide({id: 'other', heroId: 'ankhet'})];

    expect(listIds(listHeroGuides(guides, 'aldric'))).toEqual(['new', 'old']);
});

test('lists the posts that name the hero', () => {
    const posts = [createNewsPost({id: 'unrelated'}), createNewsPost({id: 'related', heroIds: ['ankhet', 'aldric']})];

    expect(listIds(listHeroNews(posts, 'aldric'))).toEqual(['related']);
});

test('limits related news to the five newest posts', () => {
    const posts = [1, 2, 3, 4, 5, 6].map((day) => createNewsPost({id: `day-${day}`, heroIds: ['aldric'], publishedAt: `2027-01-0${day}T12:00:00.000Z`}));

    expect(listIds(listHeroNews(posts, 'aldric'))).toEqual(['day-6', 'day-5', 'day-4', 'day-3', 'day-2']);
});

test('splits lore at blank lines only', () => {
    expect(listLoreParagraphs('First line\nsecond line\n \n\nThe end\n')).toEqual(['First line\nsecond line', 'The end']);
});

test('finds no paragraph in blank lore', () => {
    expect(listLoreParagraphs(' \n')).toEqual([]);
});
