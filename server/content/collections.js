/** Returns a Map from each key to the `elements` that have it, in their original order. */
export function groupElements(elements, getKey) {
    const groups = new Map();

    for (const element of elements) {
        const key = getKey(element);
        const group = groups.get(key);

        if (group === undefined) {
            groups.set(key, [element]);
        } else {
            group.push(element);
        }
    }

    return groups;
}

/** Compares by code unit, which gives the same order in every locale. */
export function compareStrings(first, second) {
    if (first === second) {
        return 0;
    }

    return first < second ? -1 : 1;
}
