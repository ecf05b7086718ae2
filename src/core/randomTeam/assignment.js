import {munkres} from 'munkres';

/** Exceeds the number of slots in an assignment, so that one penalty outweighs the lesser penalties of all slots together. */
const PENALTY_BASE = 16;

/** Returns the cost of `penalties`, a list of booleans from the most to the least severe. `tieBreaker` is from 0 to below 1. */
export function calculateCost(penalties, tieBreaker = 0) {
    return penalties.reduce((cost, isApplied) => (cost + Number(isApplied)) * PENALTY_BASE, 0) + tieBreaker;
}

/** Returns a distinct element of `candidates` for each of `slots`, with the lowest sum of `getCost(slot, candidate)`. There must be enough candidates. */
export function assignCandidates(slots, candidates, getCost) {
    const candidateIndexBySlotIndex = new Map(munkres(slots.map((slot) => candidates.map((candidate) => getCost(slot, candidate)))));

    return slots.map((_, slotIndex) => candidates[candidateIndexBySlotIndex.get(slotIndex)]);
}
