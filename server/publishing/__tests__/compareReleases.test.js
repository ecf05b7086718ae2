import {getMatchupRowsKey, getMatrixKey, getMetaKey} from '../../../src/core/feed/feedKeys.js';
import {createRelease} from '../../../test/support/releases.js';
import {compareReleases} from '../compareReleases.js';

const META_KEY = getMetaKey('Mythic', 'North Isles');

function compareBodies(activeBodies, nextBodies) {
    return compareReleases(createRelease(activeBodies).resources, createRelease(nextBodies).resources);
}

function createRosterBodies(lists) {
    return {'/heroes': {heroes: [], skills: [], combos: [], items: [], ...lists}};
}

describe('changes', () => {
    test('lists added, changed and removed records by id', () => {
        const activePosts = [{id: 'kept'}, {id: 'edited', title: 'Old'}, {id: 'deleted'}];
        const nextPosts = [{id: 'new'}, {id: 'kept'}, {id: 'edited', title: 'New'}];

        expect(compareBodies({'/news': activePosts}, {'/news': nextPosts}).changes).toEqual([
            {label: 'News', added: ['new'], changed: ['edited'], removed: ['deleted']},
        ]);
    });

    test('names the data date that a meta table loses', () => {
        const {changes} = compareBodies({[META_KEY]: [{heroId: 'orla', dataDate: '2025-01-27'}]}, {[META_KEY]: [{heroId: 'orla', dataDate: '2025-01-20'}]});

        expect(changes).toContainEqual({label: 'Newest data dates', added: [], changed: [], removed: ['Mythic/North Isles 2025-01-27']});
    });

    test('names a statistics table by its filter', () => {
        const {changes} = compareBodies({[META_KEY]: [{heroId: 'orla', winRate: 0.5}]}, {[META_KEY]: [{heroId: 'orla', winRate: 0.6}]});

        expect(changes).toEqual([{label: 'Meta tables', added: [], changed: ['Mythic/North Isles'], removed: []}]);
    });
});

describe('removals', () => {
    test('include a hero that leaves the roster, also when another joins', () => {
        const {removals} = compareBodies(createRosterBodies({heroes: [{id: 'orla'}]}), createRosterBodies({heroes: [{id: 'brakk'}]}));

        expect(removals).toEqual([{description: 'Heroes dropped from the roster', ids: ['orla']}]);
    });

    test('include a hero that leaves a meta table', () => {
        const {removals} = compareBodies({[META_KEY]: [{heroId: 'orla'}, {heroId: 'brakk'}]}, {[META_KEY]: [{heroId: 'orla'}]});

        expect(removals).toEqual([{description: 'Heroes dropped from the meta table Mythic/North Isles', ids: ['brakk']}]);
    });

    test('include a list that becomes empty', () => {
        expect(compareBodies({'/news': [{id: 'post'}]}, {'/news': []}).removals).toEqual([{description: 'News emptied', ids: ['post']}]);
    });

    test('include a list inside /heroes that becomes empty', () => {
        const {removals} = compareBodies(createRosterBodies({skills: [{id: 'orla-1'}]}), createRosterBodies({}));

        expect(removals).toEqual([{description: 'Skills emptied', ids: ['orla-1']}]);
    });

    test('include a statistics table that disappears', () => {
        const {removals} = compareBodies({[getMatchupRowsKey('Epic', 7)]: [{heroId: 'orla'}]}, {});

        expect(removals).toEqual([{description: 'Matchup tables emptied', ids: ['Epic/7 days']}]);
    });

    test('include a relation that loses all of its scores', () => {
        const createMatrixBodies = (synergyScore) => ({[getMatrixKey('Epic', 7)]: {heroIds: ['orla'], counter: [[143]], synergy: [[synergyScore]]}});
        const {removals} = compareBodies(createMatrixBodies(60), createMatrixBodies(null));

        expect(removals).toEqual([{description: 'Scores emptied in the matchup table Epic/7 days', ids: ['synergy']}]);
    });

    test('exclude one post of several', () => {
        expect(compareBodies({'/news': [{id: 'kept'}, {id: 'deleted'}]}, {'/news': [{id: 'kept'}]}).removals).toEqual([]);
    });
});
