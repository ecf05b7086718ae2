import {decodeRecord, encodeRecord} from '../../records/recordFormat.js';
import {addScore} from '../quizScores.js';
import {quizScoresRecord} from '../quizScoresRecord.js';

const QUIZ_SCORE = {mode: 'role', length: 10, best: 6, lastPlayed: '2027-01-01T12:00:00.000Z'};
const LATER_TIMESTAMP = '2027-01-09T12:00:00.000Z';

function addLaterScore(fields) {
    return addScore([QUIZ_SCORE], {mode: 'role', length: 10, time: Date.parse(LATER_TIMESTAMP), ...fields});
}

test('replaces a best score that is beaten', () => {
    expect(addLaterScore({score: 7})).toEqual([{...QUIZ_SCORE, best: 7, lastPlayed: LATER_TIMESTAMP}]);
});

test('updates only lastPlayed after a lower score', () => {
    expect(addLaterScore({score: 2})).toEqual([{...QUIZ_SCORE, lastPlayed: LATER_TIMESTAMP}]);
});

test.each([{length: 20}, {mode: 'lane'}])('keeps a separate best score for %o', (quiz) => {
    expect(addLaterScore({...quiz, score: 2})).toEqual([QUIZ_SCORE, {...QUIZ_SCORE, ...quiz, best: 2, lastPlayed: LATER_TIMESTAMP}]);
});

test.each([{best: 11}, {best: -1}, {mode: 'lore'}, {length: 15}, {lastPlayed: 'yesterday'}])('cannot read a stored score with %o', (fields) => {
    expect(decodeRecord(quizScoresRecord, encodeRecord(quizScoresRecord, [{...QUIZ_SCORE, ...fields}])).status).toBe('unreadable');
});
