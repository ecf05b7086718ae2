import {format} from 'node:util';
import {createElement} from 'react';
import {RefreshControl} from 'react-native';
import {createSeededRandomSource} from '../../fakes/seededRandomSource.js';
import {advanceTime, launchApp} from '../appDriver.js';
import {getAccessibleName, getLabel, listTexts, readScreenState} from '../hostTree.js';
import {createTourDevice} from '../tourDriver.js';
import {listElementActions} from './elementActions.js';
import {listPressActions} from './pressActions.js';
import {createRecordModel} from './recordModel.js';
import {listSystemActions} from './systemActions.js';
import {chooseByWeight} from './weightedChoice.js';

/**
 * @typedef {object} Action
 * @property {string} description
 * @property {number} weight
 * @property {() => Promise<unknown> | void} run
 * @property {import('../hostTree.js').HostNode} [control] The control that a press action presses.
 */

const ACTION_INTERVAL_MS = 20;
const REPORTED_ACTION_COUNT = 25;

/** A font licence contains "null and void". The last alternative is the title of ErrorBoundary. */
const INVALID_TEXT_PATTERN = /NaN|undefined|\bnull\b(?! and void)|Infinity|Invalid date|\[object |[-−]0\.0+(?!\d)|Something went wrong/;

/** The Jest mock of RefreshControl drops its props, which hides the spinner and the pull gesture from the host tree. */
function exposeRefreshControlProps() {
    return jest.spyOn(RefreshControl.prototype, 'render').mockImplementation(function renderHostElement() {
        return createElement('RefreshControl', this.props);
    });
}

function expectValidScreen({routeName, nodes}) {
    const texts = [...listTexts(nodes), ...nodes.flatMap((node) => [getLabel(node), node.props.accessibilityHint]).filter(Boolean)];

    expect(texts.filter((text) => INVALID_TEXT_PATTERN.test(text))).toEqual([]);
    expect(routeName).toBeDefined();
}

/** @returns {Action} */
function chooseAction(screenState, runState) {
    const actions = [listPressActions, listElementActions, listSystemActions].flatMap((listActions) => listActions(screenState, runState));

    return chooseByWeight(actions, runState.randomSource);
}

/**
 * Runs `actionCount` random actions on a new device and checks the app after each. Jest itself fails a test on an unhandled rejection.
 *
 * @returns {Promise<{routeNames: Set<string>, faultModes: Set<string>, changeKinds: Set<string>}>} What the run reached.
 */
export async function runRandomActions({seed, actionCount}) {
    const device = await createTourDevice();
    const {feedServer, services} = device;
    const recordModel = await createRecordModel(device);
    const runState = {device, randomSource: createSeededRandomSource(seed), pressCountByKey: new Map(), faultCount: seed};
    const coverage = {routeNames: new Set(), faultModes: new Set(), changeKinds: recordModel.changeKinds};
    const actionLog = [];
    const renderSpy = exposeRefreshControlProps();
    const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});

    async function runAction(before) {
        const action = chooseAction(before, runState);
        const requestCount = feedServer.requests.length;

        actionLog.push(`${actionLog.length + 1}. ${before.routeName}, feed ${feedServer.faultMode}: ${action.description}`);
        services.documentPicker.textToImport = services.documentPicker.exportedFiles.at(-1)?.text ?? null;
        await action.run();
        await advanceTime(ACTION_INTERVAL_MS);

        const after = readScreenState();

        expect(consoleSpy.mock.calls.map((consoleArguments) => format(...consoleArguments))).toEqual([]);
        expectValidScreen(after);
        await recordModel.verifyTransition({before, after, pressedName: action.control ? getAccessibleName(action.control) : ''});
        coverage.routeNames.add(after.routeName);

        if (feedServer.requests.length > requestCount) {
            coverage.faultModes.add(feedServer.faultMode);
        }

        return after;
    }

    try {
        await launchApp(device);

        let screenState = readScreenState();

        while (actionLog.length < actionCount) {
            screenState = await runAction(screenState);
        }

        return coverage;
    } catch (error) {
        throw new Error(`Seed ${seed} failed after these actions:\n${actionLog.slice(-REPORTED_ACTION_COUNT).join('\n')}`, {cause: error});
    } finally {
        consoleSpy.mockRestore();
        renderSpy.mockRestore();
    }
}
