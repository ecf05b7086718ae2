import {createSeededRandomSource} from '#test/fakes/seededRandomSource.js';
import {createHero} from '#test/support/factories.js';
import {createMatchId} from '#test/support/matchFixtures.js';
import {applyFormChanges, createBlankForm, getMatchFields, validateMatchForm} from '../matchForm.js';
import {upsertMatch} from '../matchLog.js';
import {findMatchLogDefect} from '../matchLogRecord.js';

const today = '2027-01-09';
const VALID_FORM = {...createBlankForm({hero: createHero(), today}), kills: '5', deaths: '2', assists: '7'};
const OTHER_HERO = createHero({name: 'Fenn', lanes: ['Jungle', 'EXP']});

test('reports every missing field of a blank form', () => {
    expect(Object.keys(validateMatchForm(createBlankForm({today}), {today}))).toEqual(['hero', 'kills', 'deaths', 'assists']);
});

test.each([
    ['0', 0],
    ['99', 99],
    ['07', 7],
    [' 12\u00a0', 12],
    ['１２', 12],
])('reads the count %j as %i', (text, expectedCount) => {
    const form = {...VALID_FORM, kills: text};

    expect(validateMatchForm(form, {today})).toEqual({});
    expect(getMatchFields(form).kills).toBe(expectedCount);
});

test.each(['', ' ', '100', '-1', '1.5', '1,5', '1e1', '0x10', '1 2', 'five'])('rejects the count %j', (text) => {
    expect(validateMatchForm({...VALID_FORM, deaths: text}, {today})).toEqual({deaths: 'Deaths must be a whole number from 0 to 99'});
});

test('rejects tomorrow', () => {
    expect(validateMatchForm({...VALID_FORM, playedOn: '2027-01-10'}, {today})).toEqual({playedOn: 'The date can’t be in the future'});
});

test('accepts the unchanged date of a match that was logged in a later time zone', () => {
    expect(validateMatchForm({...VALID_FORM, playedOn: '2027-01-10'}, {today, savedDate: '2027-01-10'})).toEqual({});
});

test('choosing a hero preselects its first lane', () => {
    expect(applyFormChanges(VALID_FORM, OTHER_HERO, {}).lane).toBe('Jungle');
});

test('choosing a hero keeps a lane that the player selected', () => {
    expect(applyFormChanges(VALID_FORM, OTHER_HERO, {lane: 'Mid'}).lane).toBe('Mid');
});

test('choosing the same hero again keeps the prefilled lane', () => {
    expect(applyFormChanges(createBlankForm({hero: OTHER_HERO, lane: 'EXP', today}), OTHER_HERO, {}).lane).toBe('EXP');
});

test('every form that passes validation gives a match log that can be read again', () => {
    const {getInteger} = createSeededRandomSource(1);
    const generateText = () => Array.from({length: 1 + getInteger(3)}, () => '0123456789 .-５'[getInteger(14)]).join('');
    const generateDate = () => [2020 + getInteger(9), getInteger(14), getInteger(33)].map((part) => String(part).padStart(2, '0')).join('-');
    const forms = Array.from({length: 2000}, () => ({...VALID_FORM, kills: generateText(), playedOn: generateDate()}));
    const validForms = forms.filter((form) => Object.keys(validateMatchForm(form, {today})).length === 0);
    const matches = validForms.flatMap((form, index) => upsertMatch([], createMatchId(index), getMatchFields(form), getInteger(2 ** 31) * 1000));

    expect(matches.length).toBeGreaterThan(100);
    expect(findMatchLogDefect(matches)).toBeNull();
});
