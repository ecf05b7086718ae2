/** Returns a map from the value of `field` to the record that has it. */
export function indexByField(records, field) {
    return new Map(records.map((record) => [record[field], record]));
}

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

export function calculateSum(values) {
    return values.reduce((sum, value) => sum + value, 0);
}

/** Compares by code unit, which orders ISO dates and normalized names alike in every locale, and is much faster on Hermes than `localeCompare`. */
export function compareStrings(first, second) {
    if (first === second) {
        return 0;
    }

    return first < second ? -1 : 1;
}

/** Returns a copy of `records` by descending `dateField`, which holds an ISO date or timestamp. */
export function sortNewestFirst(records, dateField) {
    return [...records].sort((first, second) => compareStrings(second[dateField], first[dateField]));
}

/** Wraps `computeValue` so that it runs once per argument, which must be an immutable object. */
export function memoizeByObject(computeValue) {
    const valueByObject = new WeakMap();

    return (object) => {
        if (!valueByObject.has(object)) {
            valueByObject.set(object, computeValue(object));
        }

        return valueByObject.get(object);
    };
}
