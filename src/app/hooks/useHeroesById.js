import {HEROES_KEY} from '#core/feed/feedKeys.js';
import {indexHeroesById} from '#core/heroes/roster.js';
import {useFeed} from './useFeed.js';

const NO_HEROES = [];

/** Returns the roster as a map from id to hero. The map is empty without a roster, because the match log must work without one. */
export function useHeroesById() {
    const {roster} = useFeed({roster: HEROES_KEY}).bodies;

    return indexHeroesById(roster?.heroes ?? NO_HEROES);
}
