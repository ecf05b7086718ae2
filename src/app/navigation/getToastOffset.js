import {TAB_BAR_HEIGHT} from '#app/theme/metrics.js';

/** The height of an ActionFooter, the picker's footer or the floating button with its margin. */
const MAIN_ACTION_HEIGHT = 72;
const AD_BANNER_HEIGHT = 50;
const OFFSET_BY_ROUTE = {
    Tabs: TAB_BAR_HEIGHT,
    HeroMatches: MAIN_ACTION_HEIGHT,
    HeroPicker: MAIN_ACTION_HEIGHT,
    MyHeroStats: MAIN_ACTION_HEIGHT + AD_BANNER_HEIGHT,
    QuizResult: MAIN_ACTION_HEIGHT,
    QuizSetup: MAIN_ACTION_HEIGHT,
    RandomTeam: MAIN_ACTION_HEIGHT,
};

/** Returns the height that a toast leaves free at the bottom of the stack route `routeName`. */
export function getToastOffset(routeName) {
    return OFFSET_BY_ROUTE[routeName] ?? 0;
}
