const MAX_LISTED_ID_COUNT = 8;
const MAX_LISTED_REMOVAL_COUNT = 20;
const CHANGE_SIGNS = {added: '+', changed: '~', removed: '-'};

// Two releases can have different bodies and equal records.
const ORDER_ONLY_SUMMARY = 'Only the order of records changed';

function truncateList(values, maxCount) {
    return values.length > maxCount ? [...values.slice(0, maxCount), `and ${values.length - maxCount} more`] : values;
}

function formatIds(ids) {
    return truncateList(ids, MAX_LISTED_ID_COUNT).join(', ');
}

function listChangeKinds(change) {
    return Object.keys(CHANGE_SIGNS).filter((kind) => change[kind].length > 0);
}

function indentLines(lines) {
    return lines.map((line) => `  ${line}`).join('\n');
}

/** Returns lines such as "  News: 2 added (patch-12, spring-cup)". */
export function formatChanges(changes) {
    const formatChange = (change) => listChangeKinds(change).map((kind) => `${change.label}: ${change[kind].length} ${kind} (${formatIds(change[kind])})`);

    return indentLines(changes.length > 0 ? changes.flatMap(formatChange) : [ORDER_ONLY_SUMMARY]);
}

/** Returns one line such as "Heroes ~1, News +2 -1". */
export function summarizeChanges(changes) {
    const formatCounts = (change) => listChangeKinds(change).map((kind) => `${CHANGE_SIGNS[kind]}${change[kind].length}`);

    return changes.map((change) => [change.label, ...formatCounts(change)].join(' ')).join(', ') || ORDER_ONLY_SUMMARY;
}

export function formatRemovals(removals) {
    const lines = removals.map(({description, ids}) => `${description}: ${formatIds(ids)}`);

    return indentLines(truncateList(lines, MAX_LISTED_REMOVAL_COUNT));
}
