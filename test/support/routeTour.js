// The steps from a launch to every route, sheet and dialog. Jest and the browser tests follow the same tour, each with its own TourDriver.
import {draftRecord} from '#core/draft/draftRecord.js';
import {matchLogRecord} from '#core/matches/matchLogRecord.js';
import {encodeRecord} from '#core/records/recordFormat.js';
import {createDraft} from './draftFactories.js';
import {createMatches} from './matchFixtures.js';

/**
 * @typedef {object} TourDriver Each operation acts on the first visible element that matches.
 * @property {(testId: string | RegExp) => Promise<void>} pressByTestId
 * @property {(role: string, name: string | RegExp) => Promise<void>} pressByRole
 * @property {(testId: string, text: string) => Promise<void>} enterText
 * @property {() => Promise<void>} expireQuiz Lets every question time out.
 */

/**
 * @typedef {object} TourEntry
 * @property {string} title
 * @property {string} routeName
 * @property {((driver: TourDriver) => Promise<void>)[]} steps
 * @property {Record<string, any>} [records] Stored values by key, in addition to TOUR_RECORDS.
 */

const DRAFT = createDraft({
    ally: ['aldric', 'korvath', 'aurel', 'brumm'],
    enemy: ['corvo', 'dorn', 'elka', 'fenn', 'harim'],
    ban: ['ignar', 'kurai', 'lys', 'maro', 'nefra', 'oswin', 'raijo', 'sable', 'skiv', 'sylwen'],
});
const MATCHES = createMatches([
    {kills: 99, deaths: 0, assists: 99},
    {heroId: 'korvath', heroName: 'Korvath', result: 'loss', kills: 99, deaths: 99, assists: 99, lane: 'Jungle'},
]);

/** The stored values that the steps rely on. Their hero ids exist in both the feed fixture and the sample content. */
export const TOUR_RECORDS = {[draftRecord.key]: encodeRecord(draftRecord, DRAFT), [matchLogRecord.key]: encodeRecord(matchLogRecord, MATCHES)};

const UNREADABLE_RECORDS = {starredHeroes: {schemaVersion: 1, value: 'not a list'}};

const pressTestId = (testId) => (driver) => driver.pressByTestId(testId);
const pressRole = (role, name) => (driver) => driver.pressByRole(role, name);
const pressButton = (name) => pressRole('button', name);
const openFromMore = (routeName) => [pressTestId('tab-more'), pressTestId(`more-${routeName}`)];

const DRAFT_STEPS = [pressTestId('tab-draft')];
const BEST_PICK_STEPS = [...DRAFT_STEPS, pressTestId(/^best-pick-hero-/)];
const FULL_DRAFT_STEPS = [...BEST_PICK_STEPS, pressButton(/^Add to allies/)];
const ANALYSIS_STEPS = [...DRAFT_STEPS, pressButton('Analysis')];
const openAlly = (slotIndex) => [...DRAFT_STEPS, pressTestId(`draft-slot-ally-${slotIndex}`), pressButton('Hero details')];
const HERO_STEPS = openAlly(0);
const HERO_SELECT_STEPS = [...HERO_STEPS, pressButton('Compare')];
const COMPARE_STEPS = [...HERO_SELECT_STEPS, pressTestId(/^hero-tile-(?!aldric)/)];
const QUIZ_STEPS = [...openFromMore('QuizSetup'), pressButton('Start quiz')];
const STATS_STEPS = openFromMore('MyHeroStats');
const ROW_MENU_STEPS = [...STATS_STEPS, pressButton(/^Options for /)];
const LOG_MATCH_STEPS = [...STATS_STEPS, pressTestId('add-match-button')];

function createEntry(routeName, detail, steps, records) {
    return {title: detail === null ? routeName : `${routeName} (${detail})`, routeName, steps, records};
}

/** @type {TourEntry[]} Each route as it first appears. */
export const ROUTE_ENTRIES = Object.entries({
    Meta: [],
    Draft: DRAFT_STEPS,
    HeroPicker: [...DRAFT_STEPS, pressTestId('draft-slot-ally-4')],
    DraftAnalysis: ANALYSIS_STEPS,
    Heroes: [pressTestId('tab-heroes')],
    HeroDetail: HERO_STEPS,
    HeroSelect: HERO_SELECT_STEPS,
    Compare: COMPARE_STEPS,
    GuideViewer: [...HERO_STEPS, pressRole('tab', 'Guides'), pressTestId('guide-row-aldric')],
    News: [pressTestId('tab-news')],
    NewsDetail: [pressTestId('tab-news'), pressRole('radio', 'Skins'), pressTestId('featured-post')],
    More: [pressTestId('tab-more')],
    FanArt: openFromMore('FanArt'),
    FanArtViewer: [...openFromMore('FanArt'), pressTestId(/^fan-art-tile-/)],
    QuizSetup: openFromMore('QuizSetup'),
    QuizPlay: QUIZ_STEPS,
    QuizResult: [...QUIZ_STEPS, (driver) => driver.expireQuiz()],
    RandomTeam: openFromMore('RandomTeam'),
    MyHeroStats: STATS_STEPS,
    HeroMatches: [...STATS_STEPS, pressTestId('hero-stats-row-korvath')],
    LogMatch: LOG_MATCH_STEPS,
    Settings: openFromMore('Settings'),
    About: openFromMore('About'),
    Licences: [...openFromMore('About'), pressButton(/^Open-source licences/)],
}).map(([routeName, steps]) => createEntry(routeName, null, steps));

/** @type {TourEntry[]} The states in which a route shows other controls or another layout. */
const STATE_ENTRIES = [
    createEntry('Draft', 'full teams', FULL_DRAFT_STEPS),
    createEntry('DraftAnalysis', 'full teams', [...FULL_DRAFT_STEPS, pressButton(/^Your team is complete/)]),
    createEntry('HeroPicker', 'bans', [...DRAFT_STEPS, pressTestId('draft-bans')]),
    ...['Skills', 'Builds', 'Guides', 'Lore', 'My Stats'].map((tab) => createEntry('HeroDetail', tab, [...HERO_STEPS, pressRole('tab', tab)])),
    createEntry('GuideViewer', 'video', [...openAlly(1), pressRole('tab', 'Guides'), pressTestId('guide-row-korvath-tutorial')]),
    ...['Name', 'Role', 'Attributes'].map((mode) =>
        createEntry('QuizPlay', mode, [...openFromMore('QuizSetup'), pressRole('radio', mode), pressButton('Start quiz')]),
    ),
    ...['One team', 'Two teams'].map((option) =>
        createEntry('RandomTeam', option, [...openFromMore('RandomTeam'), pressRole('radio', option), pressButton('Generate')]),
    ),
    createEntry('MyHeroStats', 'Matches', [...STATS_STEPS, pressRole('tab', 'Matches')]),
    createEntry('LogMatch', 'errors', [...LOG_MATCH_STEPS, pressButton('Save')]),
    createEntry('Settings', 'unreadable record', openFromMore('Settings'), UNREADABLE_RECORDS),
];

/** @type {TourEntry[]} */
export const OVERLAY_ENTRIES = [
    ...['Rank', 'Region', 'Lane'].map((label) => createEntry('Meta', `${label} sheet`, [pressButton(new RegExp(`^${label}:`))])),
    ...['Rank', 'Date range', 'My lane'].map((label) => createEntry('Draft', `${label} sheet`, [...DRAFT_STEPS, pressButton(new RegExp(`^${label}:`))])),
    createEntry('Meta', 'tiers sheet', [pressButton('How tiers work')]),
    createEntry('Draft', 'scores sheet', [...DRAFT_STEPS, pressButton('How scores work')]),
    createEntry('Draft', 'slot sheet', [...DRAFT_STEPS, pressTestId('draft-slot-ally-0')]),
    createEntry('Draft', 'best pick sheet', BEST_PICK_STEPS),
    createEntry('DraftAnalysis', 'best pick sheet', [...ANALYSIS_STEPS, pressButton('How best pick works')]),
    createEntry('DraftAnalysis', 'bans sheet', [...ANALYSIS_STEPS, pressButton('How bans are suggested')]),
    createEntry('HeroDetail', 'rates sheet', [...HERO_STEPS, pressButton('How rates work')]),
    createEntry('HeroDetail', 'matchups sheet', [...HERO_STEPS, pressButton('How matchups work')]),
    createEntry('Compare', 'matchups sheet', [...COMPARE_STEPS, pressButton('How matchups work')]),
    createEntry('QuizPlay', 'leave dialog', [...QUIZ_STEPS, pressButton('Close')]),
    createEntry('MyHeroStats', 'row sheet', ROW_MENU_STEPS),
    createEntry('MyHeroStats', 'delete dialog', [...ROW_MENU_STEPS, pressButton('Delete')]),
    createEntry('LogMatch', 'discard dialog', [...LOG_MATCH_STEPS, (driver) => driver.enterText('kills-input', '5'), pressButton('Close')]),
    createEntry('Settings', 'clear cache dialog', [...openFromMore('Settings'), pressTestId('clear-cache-button')]),
    createEntry('Settings', 'delete record dialog', [...openFromMore('Settings'), pressButton('Delete starred heroes')], UNREADABLE_RECORDS),
];

export const TOUR_ENTRIES = [...ROUTE_ENTRIES, ...STATE_ENTRIES, ...OVERLAY_ENTRIES];

export async function runSteps({steps}, driver) {
    for (const runStep of steps) {
        await runStep(driver);
    }
}

/** Returns `hero-detail-screen` for `HeroDetail`. */
export function getScreenTestId(routeName) {
    return `${routeName.replace(/\B[A-Z]/g, '-$&').toLowerCase()}-screen`;
}
