import {assignCandidates, calculateCost} from './assignment.js';
import {playsSlotLane} from './teams.js';

/**
 * Reorders `team` so that as many heroes as possible are in a lane that they play, locked heroes first, with the fewest moves.
 *
 * @param {import('./teams.js').Slot[]} team
 */
export function arrangeTeam(team) {
    const slotIndexes = [...team.keys()];

    function getCost(targetIndex, sourceIndex) {
        const {hero, isLocked} = team[sourceIndex];
        const isOffLane = hero !== null && !playsSlotLane(hero, targetIndex);
        const isMoved = targetIndex !== sourceIndex;

        return calculateCost([isLocked && isOffLane, isLocked && isMoved, isOffLane, isMoved]);
    }

    return assignCandidates(slotIndexes, slotIndexes, getCost).map((sourceIndex) => team[sourceIndex]);
}
