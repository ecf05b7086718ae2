import {LANES} from '../../feed/enums.js';

/** Returns every list of five different heroes in which the hero at index N plays `LANES[N]`. */
function listLaneLineups(heroes) {
    return LANES.reduce(
        (lineups, lane) =>
            lineups.flatMap((lineup) => heroes.filter((hero) => hero.lanes.includes(lane) && !lineup.includes(hero)).map((hero) => [...lineup, hero])),
        [[]],
    );
}

/** Returns every solution to a request with "one per lane", by brute force. A solution has one list of heroes per team. */
export function listLaneSolutions({teams, heroes, options}) {
    const lineups = listLaneLineups(heroes);
    const [firstLineups, secondLineups] = teams.map((team) => lineups.filter((lineup) => team.every(({hero, isLocked}) => !isLocked || lineup.includes(hero))));
    const areCompatible = (first, second) => options.allowsDuplicates || first.every((hero) => !second.includes(hero));

    if (teams.length === 1) {
        return firstLineups.map((lineup) => [lineup]);
    }

    return firstLineups.flatMap((first) => secondLineups.filter((second) => areCompatible(first, second)).map((second) => [first, second]));
}
