import {createPastDateParser, parseDate, parseDateTime} from '../values/dates.js';
import {createEnumParser, createReferenceParser} from '../values/names.js';
import {createFractionParser, parseCount, parseDecimal} from '../values/numbers.js';
import {parseId, parseRegion} from '../values/text.js';

const POINT_FORMAT = {decimalMark: '.'};
const COMMA_FORMAT = {decimalMark: ','};

describe('parseDecimal', () => {
    test.each([
        ['8.4', 8.4],
        ['8,4', 8.4],
        ['0,125', 0.125],
        ['1.025', 1.025],
        ['2 480', 2480],
        ['2,480.5', 2480.5],
        ['2.480,5', 2480.5],
        ['1,234,567', 1234567],
        ['−3', -3],
        ['1,5E-02', 0.015],
    ])('reads %s as %d', (text, expected) => {
        expect(parseDecimal(text, POINT_FORMAT)).toBe(expected);
    });

    test('offers both readings of 2,480', () => {
        expect(parseDecimal('2,480', POINT_FORMAT).problem).toMatch(/is ambiguous.*Write 2480 or 2,48$/);
    });

    test('refuses 2.480 in a file with decimal commas', () => {
        expect(parseDecimal('2.480', COMMA_FORMAT).problem).toMatch('is ambiguous');
    });

    test.each(['0x10', 'Infinity', '1e999', '12 HP', '1,2,3', '1.234.5', '10%', '(5)'])('refuses %s', (text) => {
        expect(parseDecimal(text, POINT_FORMAT).problem).toMatch('must be a number');
    });
});

describe('parseCount', () => {
    test.each(['1200', '1,200', '1.200', '1 200', "1'200", '1200.0', '1.200,00', '1.2e3'])('reads %s as 1200', (text) => {
        expect(parseCount(text, POINT_FORMAT)).toBe(1200);
    });

    test('reads 12.000 as thousands in a file with decimal commas', () => {
        expect(parseCount('12.000', COMMA_FORMAT)).toBe(12000);
    });

    test('refuses 12.000 in a file with decimal points', () => {
        expect(parseCount('12.000', POINT_FORMAT).problem).toMatch(/Write 12000 or 12$/);
    });

    test.each(['12.5', '-1', '1.2k'])('refuses %s', (text) => {
        expect(parseCount(text, POINT_FORMAT).problem).toMatch('must be a whole number');
    });
});

describe('createFractionParser', () => {
    const parseRate = createFractionParser(0, 'add %');

    test.each(['0.5932', '0,5932', '59.32%', '59,32 %'])('reads %s as exactly 0.5932', (text) => {
        expect(parseRate(text, POINT_FORMAT)).toBe(0.5932);
    });

    test('divides once when both the header and the cell have a percent sign', () => {
        expect(parseRate('50%', {hasPercentHeader: true})).toBe(0.5);
    });

    test('advises a unit for a number above 1', () => {
        expect(parseRate('5.2', POINT_FORMAT).problem).toBe('must be between 0 and 1, received 5.2. If the column holds percentages, add %');
    });

    test('refuses a percentage above 100', () => {
        expect(parseRate('101%', POINT_FORMAT).problem).toBe('must be between 0% and 100%, received 101%');
    });
});

describe('parseDate', () => {
    test.each([
        '2027-03-24',
        '2027/3/24',
        '20270324',
        '24/03/2027',
        '3/24/2027',
        '24.03.2027',
        '24-Mar-2027',
        '24 march 2027',
        'Wednesday, March 24th, 2027',
        '2027-03-24 00:00:00',
        '2027-03-24T23:30:00-05:00',
        '3/24/2027 12:00:00 AM',
    ])('reads %s', (text) => {
        expect(parseDate(text)).toBe('2027-03-24');
    });

    test('reads a date whose day equals its month', () => {
        expect(parseDate('04/04/2027')).toBe('2027-04-04');
    });

    test('offers both readings of 03/04/2027', () => {
        expect(parseDate('03/04/2027').problem).toMatch(/is ambiguous.*Write 2027-04-03 or 2027-03-04/);
    });

    test.each(['2027-02-30', '24/03/27', '46470', '2027', 'March 2027', '202734'])('refuses %s', (text) => {
        expect(parseDate(text).problem).toMatch('must be a calendar date');
    });
});

describe('createPastDateParser', () => {
    const parsePastDate = createPastDateParser('2027-03-20');

    test('accepts today', () => {
        expect(parsePastDate('2027-03-20')).toBe('2027-03-20');
    });

    test('refuses tomorrow', () => {
        expect(parsePastDate('2027-03-21').problem).toMatch('must not be in the future');
    });
});

describe('parseDateTime', () => {
    test.each([
        ['2027-03-24', '2027-03-24T00:00:00.000Z'],
        ['2027-03-24T09:30:15.250Z', '2027-03-24T09:30:15.250Z'],
        ['2027-03-24 02:00 +08:00', '2027-03-23T18:00:00.000Z'],
        ['2027-03-24T09:00:00-0530', '2027-03-24T14:30:00.000Z'],
        ['24 March 2027, 6:15 pm UTC', '2027-03-24T18:15:00.000Z'],
    ])('reads %s as %s', (text, expected) => {
        expect(parseDateTime(text)).toBe(expected);
    });

    test('refuses a time without a zone', () => {
        expect(parseDateTime('2027-03-24 09:00').problem).toMatch('has no time zone');
    });

    test('refuses an impossible time', () => {
        expect(parseDateTime('2027-03-24T25:00Z').problem).toMatch('must have a time from 00:00 to 23:59');
    });
});

describe('createEnumParser', () => {
    const parseRank = createEnumParser(['Mythic', 'MythicHonor']);

    test.each(['mythic honor', 'MYTHIC_HONOR', 'Mythic-Honor'])('reads %s', (text) => {
        expect(parseRank(text)).toBe('MythicHonor');
    });

    test('does not read a range of ranks as one rank', () => {
        expect(parseRank('Mythic+').problem).toBe('must be one of Mythic, MythicHonor, received "Mythic+"');
    });
});

describe('createReferenceParser', () => {
    const parseHeroId = createReferenceParser(
        [
            {id: 'h1', name: "Vael'is", aliases: ['Spark', 'Twin', 'Orsk']},
            {id: 'h2', name: 'Orsk', aliases: ['Twin']},
        ],
        'a hero',
    );

    test.each(['h1', 'H1', 'VAEL’IS', 'vael is', 'spark'])('resolves %s', (text) => {
        expect(parseHeroId(text)).toBe('h1');
    });

    test('prefers a name to the same alias of another record', () => {
        expect(parseHeroId('Orsk')).toBe('h2');
    });

    test('refuses an alias that two records share', () => {
        expect(parseHeroId('Twin').problem).toBe('is ambiguous: "Twin" matches h1 and h2. Write the id');
    });

    test('suggests the nearest name', () => {
        expect(parseHeroId('Orks').problem).toBe('must name a hero, received "Orks". Did you mean "Orsk"?');
    });

    test('suggests nothing for an unrelated name', () => {
        expect(parseHeroId('Grand total').problem).toBe('must name a hero, received "Grand total"');
    });
});

test.each(['=1+1', '+a', '-a', '@a'])('neither an id nor a region can be the formula %s', (text) => {
    expect(parseId(text).problem).toMatch('starting with a letter or digit');
    expect(parseRegion(text).problem).toMatch('starting with a letter or digit');
});
