import {createHero} from '#test/support/factories.js';
import {inferLane, listOpenLanes} from '../lanes.js';

function createTeam(...laneLists) {
    return laneLists.map((lanes, index) => createHero({name: `Hero ${index}`, lanes}));
}

describe('listOpenLanes', () => {
    test('a one-lane hero closes its lane', () => {
        expect(listOpenLanes(createTeam(['Mid']))).toEqual(['EXP', 'Jungle', 'Gold', 'Roam']);
    });

    test('a two-lane hero leaves both lanes open', () => {
        expect(listOpenLanes(createTeam(['Mid', 'Roam']))).toEqual(['EXP', 'Jungle', 'Mid', 'Gold', 'Roam']);
    });

    test('two heroes who share the same two lanes close both', () => {
        expect(listOpenLanes(createTeam(['Mid', 'Roam'], ['Roam', 'Mid']))).toEqual(['EXP', 'Jungle', 'Gold']);
    });

    test('a later hero moves a chain of two-lane heroes', () => {
        expect(listOpenLanes(createTeam(['Jungle', 'Mid'], ['EXP', 'Jungle'], ['EXP']))).toEqual(['Gold', 'Roam']);
    });

    test('a second hero for the same lane closes no other lane', () => {
        expect(listOpenLanes(createTeam(['Gold'], ['Gold']))).toEqual(['EXP', 'Jungle', 'Mid', 'Roam']);
    });
});

describe('inferLane', () => {
    const team = createTeam(['EXP', 'Roam'], ['EXP'], ['EXP']);

    test('returns the preferred lane when the hero plays it', () => {
        expect(inferLane(team, team[0], 'EXP')).toBe('EXP');
    });

    test('otherwise returns the lane that the team leaves to the hero', () => {
        expect(inferLane(team, team[0], 'Gold')).toBe('Roam');
    });

    test('returns the first lane of a hero that has no free lane', () => {
        expect(inferLane(team, team[2], null)).toBe('EXP');
    });
});
