import {screen} from '@testing-library/react-native';
import {AccessibilityInfo, Animated, ScrollView} from 'react-native';
import {launchApp} from '#test/support/appDriver.js';
import {getAccessibleName, getLabel, getRole, getState, isPressable, ROUTE_NAMES} from '#test/support/hostTree.js';
import {swipeRowOpen} from '#test/support/matchLogDriver.js';
import {ROUTE_ENTRIES, TOUR_ENTRIES} from '#test/support/routeTour.js';
import {createTestDevice} from '#test/support/testDevice.js';
import {launchTourEntry} from '#test/support/tourDriver.js';

const REQUIRED_STATE_BY_ROLE = {checkbox: 'checked', radio: 'checked', switch: 'checked', tab: 'selected'};

function findEntry(title) {
    return TOUR_ENTRIES.find((entry) => entry.title === title);
}

/** The platform gives a TextInput its role. */
function listMissingProperties(node) {
    const role = node.type === 'TextInput' ? 'textbox' : getRole(node);
    const stateName = REQUIRED_STATE_BY_ROLE[role];
    const name = getAccessibleName(node);
    const missingProperties = [!role && 'role', !name && 'name', stateName && typeof getState(node, stateName) !== 'boolean' && `${stateName} state`];

    return missingProperties.filter(Boolean).map((property) => `${role ?? node.type} "${name || node.props.testID}" has no ${property}`);
}

test('the tour covers every route in the route table', () => {
    expect(ROUTE_ENTRIES.map((entry) => entry.routeName).sort()).toEqual([...ROUTE_NAMES].sort());
});

describe('each control and image has a role, a name and the state of its role', () => {
    test.each(TOUR_ENTRIES)('$title', async (entry) => {
        const {reachableNodes} = await launchTourEntry(entry);
        const nodes = reachableNodes.filter((node) => isPressable(node) || node.type === 'TextInput' || getRole(node) === 'img');

        expect(nodes.length).toBeGreaterThan(0);
        expect(nodes.flatMap(listMissingProperties)).toEqual([]);
    });
});

describe('each chart is one image whose label states its values', () => {
    test.each([
        ['HeroDetail', 'radar-chart', /Durability 90, Offense 25, Ability Effects 60, Difficulty 30/],
        ['HeroDetail', 'rate-chart', /from [\d.]+% on .+ to [\d.]+% on .+, lowest [\d.]+%, highest [\d.]+%/],
        ['Compare', 'radar-chart', /Aldric: Durability 90, .+ Ankhet: Durability 87, /],
        ['QuizPlay (Attributes)', 'radar-chart', /Durability \d+, Offense \d+, Ability Effects \d+, Difficulty \d+/],
    ])('%s: %s', async (title, testId, labelPattern) => {
        await launchTourEntry(findEntry(title));

        const chart = screen.getByTestId(testId);

        expect(chart.props).toMatchObject({accessible: true, role: 'img'});
        expect(getLabel(chart)).toMatch(labelPattern);
    });
});

describe('Reduce Motion', () => {
    const {timing, spring, decay} = Animated;
    let animationOptions;

    /** Returns the options of every animation that changes a value over time, and of every animated scroll. */
    function listAnimations() {
        const scrollOptions = ['scrollTo', 'scrollToEnd'].flatMap((name) => ScrollView.prototype[name].mock.calls).map(([options]) => options);

        return [
            ...animationOptions.filter(({duration, fromValue, toValue}) => duration !== 0 && fromValue !== toValue),
            ...scrollOptions.filter((options) => options?.animated !== false),
        ];
    }

    beforeEach(() => {
        animationOptions = [];

        for (const [name, createAnimation] of Object.entries({timing, spring, decay})) {
            jest.spyOn(Animated, name).mockImplementation((value, options) => {
                animationOptions.push({...options, fromValue: value.toJSON()});

                return createAnimation(value, options);
            });
        }

        AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
    });

    afterEach(() => {
        AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
    });

    test('a sheet is animated while the setting is off', async () => {
        AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
        await launchTourEntry(findEntry('Meta (Rank sheet)'));

        expect(listAnimations()).toContainEqual(expect.objectContaining({duration: 200}));
    });

    test.each(TOUR_ENTRIES)('starts no animation between the launch and $title', async (entry) => {
        await launchTourEntry(entry);

        expect(listAnimations()).toEqual([]);
    });

    test('starts no animation for a skeleton', async () => {
        const device = createTestDevice();

        device.feedServer.faultMode = 'timeout';
        await launchApp(device);

        expect(screen.getByTestId('skeleton')).toBeOnTheScreen();
        expect(listAnimations()).toEqual([]);
    });

    test('starts no animation when a swiped row is released', async () => {
        await launchTourEntry(findEntry('MyHeroStats'));
        await swipeRowOpen('hero-stats-row-aldric');

        expect(screen.getByRole('button', {name: 'Delete'})).toBeOnTheScreen();
        expect(listAnimations()).toEqual([]);
    });
});
