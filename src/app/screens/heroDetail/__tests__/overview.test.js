import {screen} from '@testing-library/react-native';
import {draftRecord} from '#core/draft/draftRecord.js';
import {buildMatchupMatrix} from '#core/feed/buildMatchupMatrix.js';
import {buildTrends} from '#core/feed/buildTrends.js';
import {getMatrixKey, getTrendsKey, HEROES_KEY} from '#core/feed/feedKeys.js';
import {metaFiltersRecord} from '#core/meta/metaFiltersRecord.js';
import {pressButton, pressByRole} from '#test/support/appDriver.js';
import {createHero, createMatchupStat, createMetaStat, createRoster} from '#test/support/factories.js';
import {createDeviceWithBodies, getQueriesWithin, launchHeroDetail} from '#test/support/heroDetailDriver.js';

const TRENDS_KEY = getTrendsKey('All', 'Global');
const MATRIX_KEY = getMatrixKey('All', 7);

function launchOverview(bodyByKey) {
    return launchHeroDetail('Overview', createDeviceWithBodies(bodyByKey));
}

function createMatrix(...statFields) {
    return buildMatchupMatrix(statFields.map(createMatchupStat));
}

test('lists the attributes', async () => {
    await launchHeroDetail();

    expect(screen.getAllByTestId('attribute-row')[0]).toHaveTextContent('HP2,400');
});

test.each([
    ['attributes', {[HEROES_KEY]: createRoster({heroes: [createHero()]})}, 'No attributes are published for Aldric yet.'],
    ['trends', {[TRENDS_KEY]: buildTrends([])}, /^No rates for Aldric in this rank and region yet/],
    ['matchups', {[MATRIX_KEY]: createMatrix()}, 'No matchups for Aldric in All ranks · 7 days yet.'],
])('says when there are no %s', async (_, bodyByKey, expectedText) => {
    await launchOverview(bodyByKey);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('the trend', () => {
    test('switches to another rate', async () => {
        await launchOverview({[TRENDS_KEY]: buildTrends([createMetaStat({dataDate: '2027-01-01', banRate: 0.2}), createMetaStat({banRate: 0.35})])});

        await pressByRole('radio', 'Ban');

        expect(screen.getByTestId('trend-section')).toHaveTextContent(/35\.0%↑15\.0 since 1 Jan 2027/);
    });

    test('shows no change for one date', async () => {
        await launchOverview({[TRENDS_KEY]: buildTrends([createMetaStat()])});

        expect(screen.getByText('Only one day of data so far')).toBeOnTheScreen();
    });

    test('says when the selected rate is unknown', async () => {
        await launchOverview({[TRENDS_KEY]: buildTrends([createMetaStat({winRate: null})])});

        expect(screen.getByText('Win rate isn’t known for Aldric yet.')).toBeOnTheScreen();
    });
});

describe('the matchups', () => {
    test('use the Meta tab’s rank and the draft’s period, and name both', async () => {
        const matrix = createMatrix({score: 0.021}, {otherHeroId: 'aurel', score: -0.03}, {otherHeroId: 'brumm', relation: 'synergy', score: 0.657});
        const device = createDeviceWithBodies({[getMatrixKey('Mythic', 30)]: matrix});
        await device.seedRecord(metaFiltersRecord, {...metaFiltersRecord.defaultValue, rank: 'Mythic'});
        await device.seedRecord(draftRecord, {...draftRecord.defaultValue, rank: 'Epic', periodDays: 30});

        await launchHeroDetail('Overview', device);

        expect(screen.getByText('Mythic · 30 days')).toBeOnTheScreen();
        expect(getQueriesWithin('matchups-strongAgainst').getByRole('button')).toHaveAccessibleName('Ankhet, +2.1');
        expect(getQueriesWithin('matchups-weakAgainst').getByRole('button')).toHaveAccessibleName('Aurel, −3.0');
        expect(getQueriesWithin('matchups-bestWith').getByRole('button')).toHaveAccessibleName('Brumm, +65.7');
    });

    test('tag a pair under 100 matches', async () => {
        await launchOverview({[MATRIX_KEY]: createMatrix({matches: 99})});

        expect(getQueriesWithin('matchups-strongAgainst').getByText('low sample')).toBeOnTheScreen();
    });

    test('say when the sample size is unknown', async () => {
        await launchOverview({[MATRIX_KEY]: createMatrix({matches: null})});

        expect(screen.getByText('The sample size of these scores is unknown.')).toBeOnTheScreen();
    });

    test('open the other hero', async () => {
        await launchOverview({[MATRIX_KEY]: createMatrix({score: 0.01})});

        await pressButton('Ankhet, +1.0');

        expect(getQueriesWithin('hero-header').getByRole('heading')).toHaveTextContent('Ankhet');
    });

    test('are explained in a sheet', async () => {
        await launchHeroDetail();

        await pressButton('How matchups work');

        expect(screen.getByTestId('sheet')).toHaveTextContent(/\+2\.0 turns 50% into 52%/);
    });

    test('load on Retry after a failed download', async () => {
        const {feedServer} = await launchOverview({[MATRIX_KEY]: 'invalid body'});
        feedServer.bodies.set(MATRIX_KEY, createMatrix({score: 0.01}));

        await pressButton('Retry');

        expect(screen.getByText('Strong against')).toBeOnTheScreen();
    });
});
