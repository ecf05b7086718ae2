import {COUNT_LABELS} from './matchLabels.js';
import {getMatchHero} from './matchLog.js';
import {COUNT_FIELDS, EXPECTED_COUNT_FORM, isCalendarDate, isCount} from './userMatch.js';

/**
 * The values of the Log Match form. The three counts are the text as typed.
 *
 * @typedef {{hero: object | null, result: 'win' | 'loss', kills: string, deaths: string, assists: string, lane: string | null, playedOn: string}} MatchForm
 */

/** @returns {MatchForm} */
export function createBlankForm({hero = null, lane, today}) {
    return {hero, result: 'win', kills: '', deaths: '', assists: '', lane: lane ?? hero?.lanes[0] ?? null, playedOn: today};
}

/** @returns {MatchForm} */
export function createEditForm(match, heroesById) {
    const {result, kills, deaths, assists, lane, playedOn} = match;

    return {hero: getMatchHero(match, heroesById), result, kills: String(kills), deaths: String(deaths), assists: String(assists), lane, playedOn};
}

/** Returns `initialForm` with the player's input. Another hero preselects its first lane, unless `changes` has a lane. */
export function applyFormChanges(initialForm, selectedHero, changes) {
    const isHeroChanged = selectedHero !== undefined && selectedHero.id !== initialForm.hero?.id;

    return {...initialForm, ...(isHeroChanged && {hero: selectedHero, lane: selectedHero.lanes[0]}), ...changes};
}

export function isFormChanged(initialForm, form) {
    return Object.keys(form).some((field) => form[field] !== initialForm[field]);
}

/** Returns the number that `text` spells in decimal digits, full-width ones included, or null. */
function parseCount(text) {
    const digits = text.normalize('NFKC').trim();

    return /^\d+$/.test(digits) ? Number(digits) : null;
}

function getDateError(playedOn, {today, savedDate}) {
    if (!isCalendarDate(playedOn)) {
        return 'Choose a date';
    }

    // A saved date is ahead of `today` after travel to an earlier time zone.
    return playedOn > today && playedOn !== savedDate ? 'The date can’t be in the future' : null;
}

/**
 * Returns a message for each invalid field of `form`, in the order of the form. `savedDate` is the date of the match being edited.
 *
 * @param {MatchForm} form
 * @param {{today: string, savedDate?: string}} dates
 * @returns {Partial<Record<keyof MatchForm, string>>}
 */
export function validateMatchForm(form, dates) {
    const getCountError = (field) => (isCount(parseCount(form[field])) ? null : `${COUNT_LABELS[field]} must be ${EXPECTED_COUNT_FORM}`);
    const errors = [
        ['hero', form.hero === null ? 'A hero is required' : null],
        ...COUNT_FIELDS.map((field) => [field, getCountError(field)]),
        ['playedOn', getDateError(form.playedOn, dates)],
    ];

    return Object.fromEntries(errors.filter(([, message]) => message !== null));
}

/** Returns `errors` without those of the fields that the player has not filled in yet. */
export function omitBlankFieldErrors(errors, form) {
    return Object.fromEntries(Object.entries(errors).filter(([field]) => form[field] !== null && form[field] !== ''));
}

/** Converts a valid `form` to the editable fields of a UserMatch. */
export function getMatchFields({hero, result, kills, deaths, assists, lane, playedOn}) {
    return {heroId: hero.id, heroName: hero.name, result, kills: parseCount(kills), deaths: parseCount(deaths), assists: parseCount(assists), lane, playedOn};
}
