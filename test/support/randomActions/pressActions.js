import {calculateSum} from '#core/collections.js';
import {sampleItem} from '#core/random/sampling.js';
import {FIXTURE_HEROES} from '../feedFixture.js';
import {getAccessibleName, getRole, getState, isPressable, pressNode} from '../hostTree.js';

const TOTAL_PRESS_WEIGHT = 70;
const HERO_PATTERN = new RegExp(FIXTURE_HEROES.flatMap(({id, name}) => [id, name]).join('|'), 'g');

/** Controls on the way to a changed record or a rare route, which a uniform choice would seldom complete. */
const PRIORITY_PATTERN =
    /^(Save|Edit|Delete|Options for|Star$|Start quiz|Guides|Analysis|add-match|confirm-button|tab-more|more-|guide-row|match-row|hero-stats-row)/;
const PRIORITY_FACTOR = 2;

/** Controls that differ only in a hero or a number are of one kind, and so are all the radio buttons of a screen. */
function getControlKind(control) {
    const identifier = getRole(control) === 'radio' ? 'radio' : (control.props.testID ?? getAccessibleName(control));

    return identifier.replace(HERO_PATTERN, '').replace(/\d/g, '').split(/[,:]/)[0].trim();
}

/** Returns one action for each kind of enabled control. The kinds that were pressed least on this route have the most weight. */
export function listPressActions({routeName, reachableNodes}, {randomSource, pressCountByKey}) {
    const controls = reachableNodes.filter((node) => isPressable(node) && !getState(node, 'disabled'));
    const controlKinds = controls.map(getControlKind);

    const actions = [...new Set(controlKinds)].map((kind) => {
        const key = `${routeName} ${kind}`;
        const pressCount = pressCountByKey.get(key) ?? 0;
        const controlsOfKind = controls.filter((_, index) => controlKinds[index] === kind);
        const control = sampleItem(controlsOfKind, randomSource);

        return {
            description: `press "${getAccessibleName(control)}"`,
            weight: ((PRIORITY_PATTERN.test(kind) ? PRIORITY_FACTOR : 1) / (1 + pressCount)) ** 2,
            control,
            async run() {
                pressCountByKey.set(key, pressCount + 1);
                await pressNode(control);
            },
        };
    });
    const weightSum = calculateSum(actions.map(({weight}) => weight));

    return actions.map((action) => ({...action, weight: (action.weight * TOTAL_PRESS_WEIGHT) / weightSum}));
}
