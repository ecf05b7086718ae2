import {ROUTE_NAMES} from '#test/support/hostTree.js';
import {runRandomActions} from '#test/support/randomActions/runRandomActions.js';
import {FAULT_MODES} from '#test/support/randomActions/systemActions.js';

/** `RANDOM_ACTION_SEEDS=7,8` runs other sequences. */
const SEEDS = (process.env.RANDOM_ACTION_SEEDS ?? '1,2,3').split(',').map(Number);

/** A change to any screen changes every sequence. These seeds run only if SEEDS then leave something uncovered. */
const FALLBACK_SEEDS = [101, 102, 103];

const ACTION_COUNT_PER_SEED = 700;
const TEST_TIMEOUT_MS = 600_000;

const runBySeed = new Map();

/** Runs each seed once, whichever test needs it first. */
function runSeed(seed) {
    if (!runBySeed.has(seed)) {
        runBySeed.set(seed, runRandomActions({seed, actionCount: ACTION_COUNT_PER_SEED}));
    }

    return runBySeed.get(seed);
}

/** Returns the `expectedValues` that no seed's coverage has in its set `setName`. */
async function listUncoveredValues(setName, expectedValues) {
    let uncoveredValues = expectedValues;

    for (const seed of [...SEEDS, ...FALLBACK_SEEDS]) {
        const coveredValues = (await runSeed(seed))[setName];

        uncoveredValues = uncoveredValues.filter((value) => !coveredValues.has(value));

        if (uncoveredValues.length === 0) {
            break;
        }
    }

    return uncoveredValues;
}

jest.setTimeout(TEST_TIMEOUT_MS);

test.each(SEEDS)('random actions with seed %i cause no error, invalid text, endless loading state or lost record', async (seed) => {
    const {routeNames} = await runSeed(seed);

    expect(routeNames.size).toBeGreaterThan(ROUTE_NAMES.length / 2);
});

test('the random actions visit every route', async () => {
    expect(await listUncoveredValues('routeNames', ROUTE_NAMES)).toEqual([]);
});

test('the random actions send requests during every feed fault', async () => {
    expect(await listUncoveredValues('faultModes', [...FAULT_MODES, 'networkError'])).toEqual([]);
});

test('the random actions make every kind of change to the records', async () => {
    expect(await listUncoveredValues('changeKinds', ['match saved', 'match edited', 'match deleted', 'hero starred', 'quiz finished'])).toEqual([]);
});
