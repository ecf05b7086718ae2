import {createMatch} from '#test/support/factories.js';
import {createMatches, createMatchId} from '#test/support/matchFixtures.js';
import {removeMatches, sortMatchesByRecency, upsertMatch} from '../matchLog.js';

const NOW = '2027-01-09T10:00:00.000Z';

test('adds a match with both timestamps at the current time', () => {
    expect(upsertMatch([], createMatchId(0), {kills: 3}, Date.parse(NOW))).toEqual([{id: createMatchId(0), kills: 3, createdAt: NOW, updatedAt: NOW}]);
});

test('an edit changes only the given fields and updatedAt of that match', () => {
    const matches = createMatches([{}, {}]);

    expect(upsertMatch(matches, matches[1].id, {kills: 3}, Date.parse(NOW))).toEqual([matches[0], {...matches[1], kills: 3, updatedAt: NOW}]);
});

test('an edit advances updatedAt although the clock was set back', () => {
    const [match] = upsertMatch(createMatches([{updatedAt: NOW}]), createMatchId(0), {kills: 3}, 0);

    expect(match.updatedAt).toBe('2027-01-09T10:00:00.001Z');
});

test('removes only the given matches', () => {
    const matches = createMatches([{}, {}, {}]);

    expect(removeMatches(matches, [matches[0].id, matches[2].id])).toEqual([matches[1]]);
});

test('sorts by the date played, then by the time logged', () => {
    const matches = createMatches([{playedOn: '2027-01-08', createdAt: NOW}, {playedOn: '2027-01-08'}, {playedOn: '2027-01-01', createdAt: NOW}]);

    expect(sortMatchesByRecency(matches)).toEqual(matches);
});

test('puts the later of two matches with equal timestamps first', () => {
    const matches = createMatches([{}, {}]);

    expect(sortMatchesByRecency(matches)).toEqual([matches[1], matches[0]]);
});

test('an edit does not advance updatedAt beyond the year 9999', () => {
    const match = createMatch({updatedAt: '9999-12-31T23:59:59.999Z'});

    expect(upsertMatch([match], match.id, {kills: 9}, 0)).toEqual([{...match, kills: 9}]);
});
