import {LANES} from '../feed/enums.js';

/** Returns a maximum bipartite matching of `lanes` to the heroes of `team`, found by augmenting paths (Kuhn's algorithm). */
function matchLanes(team, lanes) {
    const heroByLane = new Map();

    function assignHero(hero, unvisitedLanes) {
        for (const lane of hero.lanes) {
            const isFirstVisit = unvisitedLanes.delete(lane);

            if (isFirstVisit && (!heroByLane.has(lane) || assignHero(heroByLane.get(lane), unvisitedLanes))) {
                heroByLane.set(lane, hero);

                return true;
            }
        }

        return false;
    }

    team.forEach((hero) => assignHero(hero, new Set(lanes)));

    return heroByLane;
}

/** Returns each lane that `team` can leave to another hero without covering fewer lanes itself. */
export function listOpenLanes(team) {
    const coveredLaneCount = matchLanes(team, LANES).size;

    return LANES.filter((lane) => {
        const otherLanes = LANES.filter((otherLane) => otherLane !== lane);

        return matchLanes(team, otherLanes).size === coveredLaneCount;
    });
}

export function playsAnyLane(hero, lanes) {
    return hero.lanes.some((lane) => lanes.includes(lane));
}

/** Returns the lane of `hero` in `team`: `preferredLane` if the hero plays it, else its matched lane, else its first lane. */
export function inferLane(team, hero, preferredLane) {
    if (hero.lanes.includes(preferredLane)) {
        return preferredLane;
    }

    const heroByLane = matchLanes(team, LANES);

    return hero.lanes.find((lane) => heroByLane.get(lane)?.id === hero.id) ?? hero.lanes[0];
}
