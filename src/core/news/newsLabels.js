import {formatTimestampDate} from '../format/dates.js';
import {formatCount, formatNumber} from '../format/numbers.js';

export const CATEGORY_LABELS = {patch: 'Patch', event: 'Event', esports: 'Esports', newContent: 'New Content', skin: 'Skins', fairPlay: 'Fair Play'};

export function formatDiamonds(diamonds) {
    return formatCount(diamonds, 'diamond');
}

/** Formats the lowest of `costs` with `formatAmount`: "899", or "from 899" when they differ. Returns null without costs. */
export function formatLowestCost(costs, formatAmount = formatNumber) {
    if (costs.length === 0) {
        return null;
    }

    const amounts = new Set(costs.map((cost) => cost.diamonds));
    const lowestAmount = formatAmount(Math.min(...amounts));

    return amounts.size === 1 ? lowestAmount : `from ${lowestAmount}`;
}

/** Returns the text that a screen reader speaks for the card of `post`. */
export function describePost(post) {
    return [post.title, CATEGORY_LABELS[post.category], formatTimestampDate(post.publishedAt), formatLowestCost(post.costs, formatDiamonds)]
        .filter(Boolean)
        .join(', ');
}

/** Returns the text alternative of a piece of fan art. `hero` is undefined when the piece has no related hero. */
export function describeFanArt(piece, hero) {
    return hero ? `Fan art of ${hero.name} by ${piece.artistHandle}` : `Fan art by ${piece.artistHandle}`;
}
