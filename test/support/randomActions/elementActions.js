// Every event that an element can receive, other than a press.
import {getCalendarDate} from '#core/format/dates.js';
import {sampleItem} from '#core/random/sampling.js';
import {getAccessibleName, sendHostEvent} from '../hostTree.js';
import {swipeRowOpen} from '../matchLogDriver.js';
import {scrollPager} from '../newsDriver.js';
import {expireQuiz} from '../tourDriver.js';

const COUNT_TEXTS = ['0', '1', '7', '12', '99'];
const ARBITRARY_TEXTS = ['', '', '', ' ', 'a', 'kor', "ra'e", '100', '-1', '1.5', '1e1', '007', '(*[\\', '<b>', '🙂', 'x'.repeat(300)];
const CALENDAR_DATES = ['2027-01-01', '2024-02-29', '1969-12-31', '2099-01-01'];

const WEB_VIEW_EVENTS = [
    ['onMessage', {data: 'loadedmetadata'}],
    ['onMessage', {data: 'error'}],
    ['onMessage', {data: '{"unknown": true}'}],
    ['onError', {}],
    ['onContentProcessDidTerminate', {}],
    ['onRenderProcessGone', {}],
    ['onOpenWindow', {targetUrl: 'https://guides.test/page'}],
];

function createEventAction(node, handlerName, event) {
    return {
        description: `${handlerName}(${JSON.stringify(event) ?? ''}) on ${node.props.testID ?? node.type}`,
        run: () => sendHostEvent(node, handlerName, event),
    };
}

function hasTestId(pattern) {
    return (node) => pattern.test(node.props.testID);
}

const isCountInput = hasTestId(/^(kills|deaths|assists)-input$/);

/** `createAction` receives one element that satisfies `isTarget`, and a function that chooses an element of a list. */
const ELEMENT_EVENTS = [
    {
        weight: 8,
        isTarget: (node) => node.type === 'TextInput',
        createAction: (node, chooseItem) => createEventAction(node, 'onChangeText', chooseItem(ARBITRARY_TEXTS)),
    },
    {weight: 15, isTarget: isCountInput, createAction: (node, chooseItem) => createEventAction(node, 'onChangeText', chooseItem(COUNT_TEXTS))},
    {
        weight: 400,
        isTarget: (node) => isCountInput(node) && node.props.value === '',
        createAction: (node, chooseItem) => createEventAction(node, 'onChangeText', chooseItem(COUNT_TEXTS)),
    },
    {
        weight: 60,
        isTarget: hasTestId(/^date-picker$/),
        createAction: (node, chooseItem) => createEventAction(node, 'onSelect', chooseItem([getCalendarDate(Date.now()), ...CALENDAR_DATES])),
    },
    {weight: 10, isTarget: hasTestId(/^date-picker$/), createAction: (node) => createEventAction(node, 'onDismiss')},
    {
        weight: 100,
        isTarget: hasTestId(/^web-view$/),
        createAction(node, chooseItem) {
            const [handlerName, nativeEvent] = chooseItem(WEB_VIEW_EVENTS.filter(([name]) => node.props[name]));

            return createEventAction(node, handlerName, {nativeEvent});
        },
    },
    {weight: 2, isTarget: (node) => node.type === 'Image' && node.props.onError, createAction: (node) => createEventAction(node, 'onError', {nativeEvent: {}})},
    {weight: 2, isTarget: hasTestId(/^fake-ad$/), createAction: (node, chooseItem) => createEventAction(node, chooseItem(['onLoad', 'onError']))},
    {
        weight: 8,
        isTarget: (node) => node.type === 'RefreshControl' && !node.props.refreshing,
        createAction: (node) => createEventAction(node, 'onRefresh'),
    },
    {
        weight: 10,
        isTarget: hasTestId(/^(match|hero-stats)-row-/),
        createAction: (node) => ({description: `swipe "${getAccessibleName(node)}"`, run: () => swipeRowOpen(node.props.testID)}),
    },
    {
        weight: 20,
        isTarget: (node) => node.props.pagingEnabled,
        createAction({props}, chooseItem) {
            const pageIndex = chooseItem([...props.data.keys()]);

            return {description: `scroll to page ${pageIndex}`, run: () => scrollPager(props.testID, pageIndex)};
        },
    },
    {weight: 25, isTarget: hasTestId(/^quiz-play-screen$/), createAction: () => ({description: 'let the quiz expire', run: expireQuiz})},
];

export function listElementActions({reachableNodes}, {randomSource}) {
    const chooseItem = (elements) => sampleItem(elements, randomSource);

    return ELEMENT_EVENTS.flatMap(({weight, isTarget, createAction}) => {
        const targets = reachableNodes.filter(isTarget);

        return targets.length === 0 ? [] : [{weight, ...createAction(chooseItem(targets), chooseItem)}];
    });
}
