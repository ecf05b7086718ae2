import {TAB_BAR_HEIGHT} from '#app/theme/metrics.js';

/** The height of an ActionFooter, the picker's footer or the floating button with its margin. */
const MAIN_ACTION_HEIGHT = 72;
const AD_BANNER_HEIGHT = 50;
const ROUTES_WITH_BOTTOM_ACTION = ['HeroMatches', 'HeroPicker', 'QuizResult', 'QuizSetup', 'RandomTeam'];

/** Returns the height that a toast leaves free at the bottom of the stack route `routeName`. */
export function getToastOffset(routeName) {
    if (routeName === 'Tabs') {
        return TAB_BAR_HEIGHT;
    }

    if (routeName === 'MyHeroStats') {
        return MAIN_ACTION_HEIGHT + AD_BANNER_HEIGHT;
    }

    return ROUTES_WITH_BOTTOM_ACTION.includes(routeName) ? MAIN_ACTION_HEIGHT : 0;
}
