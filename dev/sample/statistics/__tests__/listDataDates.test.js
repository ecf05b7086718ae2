import {listDataDates} from '../listDataDates.js';

test('ends on 2027-01-09 on any later day', () => {
    expect(listDataDates(new Date(2030, 5, 1).getTime()).at(-1)).toBe('2027-01-09');
});

test('ends on the local date when 2027-01-09 is in the future', () => {
    expect(listDataDates(new Date(2027, 0, 8, 23, 30).getTime()).at(-1)).toBe('2027-01-08');
});
