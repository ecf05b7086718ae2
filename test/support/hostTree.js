// Reads every visible host element in one pass, for tests that inspect whole screens. A role query for each element would be far slower.
import {act, screen} from '@testing-library/react-native';
import {STACK_ROUTES, TAB_ROUTES} from '#app/navigation/routeTable.js';
import {advanceTime, pressAndroidBack} from './appDriver.js';
import {getScreenTestId} from './routeTour.js';

/** @typedef {{type: string, props: object, children: (HostNode | string)[] | null}} HostNode */

/**
 * @typedef {object} ScreenState
 * @property {string | undefined} routeName The focused route.
 * @property {HostNode[]} nodes The visible elements, in document order.
 * @property {HostNode | undefined} overlay The Modal of the open sheet or dialog.
 * @property {HostNode[]} reachableNodes The elements of `overlay` or, without one, `nodes`.
 */

export const ROUTE_NAMES = [...TAB_ROUTES, ...STACK_ROUTES].map((route) => route.name);

const ROUTE_NAME_BY_TEST_ID = new Map(ROUTE_NAMES.map((routeName) => [getScreenTestId(routeName), routeName]));

/** A collapsed ad slot counts as visible, because its banner still sends events. */
function isHidden({props}) {
    return props['aria-hidden'] && props.testID !== 'ad-banner';
}

/** Returns `node` and its descendants, without text strings and hidden subtrees. */
export function listVisibleNodes(node) {
    return typeof node === 'string' || isHidden(node) ? [] : [node, ...(node.children ?? []).flatMap(listVisibleNodes)];
}

/** @returns {ScreenState} */
export function readScreenState() {
    const nodes = [screen.toJSON()].flat().flatMap(listVisibleNodes);
    const overlay = nodes.findLast((node) => node.type === 'Modal');
    const routeName = nodes.map((node) => ROUTE_NAME_BY_TEST_ID.get(node.props.testID)).findLast(Boolean);

    return {routeName, nodes, overlay, reachableNodes: overlay ? listVisibleNodes(overlay) : nodes};
}

export function getText(node) {
    if (typeof node === 'string') {
        return node;
    }

    return isHidden(node) ? '' : (node.children ?? []).map(getText).join(node.type === 'Text' ? '' : ' ');
}

export function getLabel({props}) {
    return props['aria-label'] ?? props.accessibilityLabel;
}

export function getAccessibleName(node) {
    return (getLabel(node) ?? getText(node)).trim();
}

export function getRole({props}) {
    return props.role ?? props.accessibilityRole;
}

/** @param {'busy' | 'checked' | 'disabled' | 'selected'} stateName */
export function getState({props}, stateName) {
    return props[`aria-${stateName}`] ?? props.accessibilityState?.[stateName];
}

/** A Pressable's host view receives `click`, and a Text receives `press`. */
export function isPressable({type, props}) {
    return Boolean(type === 'Text' ? props.onPress : props.onClick);
}

export function findByTestId(nodes, testId) {
    return nodes.find((node) => node.props.testID === testId);
}

export function listTexts(nodes) {
    return nodes.filter((node) => node.type === 'Text').map(getText);
}

/** Calls the host prop `handlerName` as the native view does, and waits for the promises and renders that follow. */
export async function sendHostEvent(node, handlerName, event) {
    act(() => {
        node.props[handlerName](event);
    });
    await advanceTime(0);
}

export async function pressNode(node) {
    await sendHostEvent(node, node.type === 'Text' ? 'onPress' : 'onClick', {nativeEvent: {}});
}

/** Android sends the back button to an open Modal, and to the BackHandler listeners only when there is none. */
export async function sendAndroidBack() {
    const {overlay} = readScreenState();

    await (overlay ? sendHostEvent(overlay, 'onRequestClose') : pressAndroidBack());
}
