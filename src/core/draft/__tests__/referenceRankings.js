// A naive implementation of docs/scoring.md that reads MatchupStat rows and shares no ranking code with the app.
// Its scores are integers: fractions multiplied by 10000.
import {LANES} from '#core/feed/enums.js';

/** Returns the covered lanes of every way to give each hero of `team` one unused lane or none. */
function listLaneAssignments(team) {
    if (team.length === 0) {
        return [[]];
    }

    return listLaneAssignments(team.slice(1)).flatMap((lanes) => [
        lanes,
        ...team[0].lanes.filter((lane) => !lanes.includes(lane)).map((lane) => [...lanes, lane]),
    ]);
}

function listOpenLanes(team) {
    const assignments = listLaneAssignments(team);
    const maxLaneCount = Math.max(...assignments.map((lanes) => lanes.length));

    return LANES.filter((lane) => assignments.some((lanes) => lanes.length === maxLaneCount && !lanes.includes(lane)));
}

/** Returns a function from a draft to its three rankings, as lists of `{hero, sum, isLaneTaken}`. */
export function createReferenceRanker({heroes, matchups, stats}) {
    const rowByKey = new Map(matchups.map((row) => [`${row.relation} ${row.heroId} ${row.otherHeroId}`, row]));
    const statByHeroId = new Map(stats.map((stat) => [stat.heroId, stat]));
    const getWinRate = (hero) => statByHeroId.get(hero.id)?.winRate ?? -1;

    function getScore(relation, hero, otherHero) {
        const row = rowByKey.get(`${relation} ${hero.id} ${otherHero.id}`);

        if (row) {
            return row.score;
        }

        const reverseScore = rowByKey.get(`${relation} ${otherHero.id} ${hero.id}`)?.score ?? 0;

        return relation === 'counter' ? -reverseScore : reverseScore;
    }

    function sumScores(relation, hero, team) {
        return Math.round(team.reduce((sum, otherHero) => sum + getScore(relation, hero, otherHero), 0) * 10000);
    }

    function getWinRateTerm(hero) {
        return getWinRate(hero) === -1 || statByHeroId.get(hero.id).matches < 100 ? 0 : Math.round(getWinRate(hero) * 10000) - 5000;
    }

    return ({teams, lane, myHeroIds}) => {
        const openLanes = listOpenLanes(teams.ally);
        const isLaneTaken = (hero) => hero.lanes.every((heroLane) => !openLanes.includes(heroLane));
        const candidates = heroes
            .filter((hero) => !teams.ally.includes(hero) && !teams.enemy.includes(hero) && !teams.ban.includes(hero))
            .filter((hero) => lane === null || hero.lanes.includes(lane))
            .filter((hero) => myHeroIds === null || myHeroIds.has(hero.id));
        const bestPickCandidates = candidates.filter((hero) => teams.ally.length < 5 && (lane !== null || !isLaneTaken(hero)));
        const sumCounters = (hero) => sumScores('counter', hero, teams.enemy);
        const sumSynergies = (hero) => sumScores('synergy', hero, teams.ally);

        function rankHeroes(rankedHeroes, getSum) {
            return rankedHeroes
                .map((hero) => ({hero, sum: getSum(hero), isLaneTaken: isLaneTaken(hero)}))
                .sort(
                    (first, second) =>
                        second.sum - first.sum || getWinRate(second.hero) - getWinRate(first.hero) || (first.hero.name < second.hero.name ? -1 : 1),
                )
                .slice(0, 10);
        }

        return {
            counter: rankHeroes(candidates, sumCounters),
            synergy: rankHeroes(candidates, sumSynergies),
            bestPick: rankHeroes(bestPickCandidates, (hero) => getWinRateTerm(hero) + sumCounters(hero) + sumSynergies(hero)),
        };
    };
}
