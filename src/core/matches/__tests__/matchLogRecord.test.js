import {createMatch} from '#test/support/factories.js';
import {createMatches} from '#test/support/matchFixtures.js';
import {decodeRecord, encodeRecord} from '../../records/recordFormat.js';
import {findMatchLogDefect, matchLogRecord} from '../matchLogRecord.js';

function getDecodeStatus(value) {
    return decodeRecord(matchLogRecord, encodeRecord(matchLogRecord, value)).status;
}

test.each([{kills: 0}, {assists: 99}, {playedOn: '2024-02-29'}, {heroName: 'Hålvek <b>"=1+1"'}])('accepts a match with %j', (overrides) => {
    expect(getDecodeStatus([createMatch(overrides)])).toBe('ready');
});

test.each([
    ['id', 'match-1'],
    ['heroId', 7],
    ['heroName', undefined],
    ['result', 'draw'],
    ['kills', 100],
    ['deaths', -1],
    ['assists', 1.5],
    ['assists', '7'],
    ['lane', 'Top'],
    ['playedOn', '2027-02-29'],
    ['playedOn', '2027-13-01'],
    ['playedOn', '01/02/2027'],
    ['playedOn', ['2027-01-08']],
    ['createdAt', '2027-01-08T25:00:00.000Z'],
    ['updatedAt', '2027-01-08T12:00:00.000+08:00'],
])('names the match and the field when %s is %j', (field, value) => {
    expect(findMatchLogDefect(createMatches([{}, {[field]: value}]))).toContain(`In match 2, “${field}” must be `);
});

test('rejects two matches with one id', () => {
    expect(findMatchLogDefect([createMatch(), createMatch()])).toBe('Match 2 repeats the “id” of an earlier match.');
});

test.each([[null], [{}], [[null]], [['text']]])('treats the value %j as unreadable', (value) => {
    expect(getDecodeStatus(value)).toBe('unreadable');
});
