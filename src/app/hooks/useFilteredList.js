import {startTransition, useEffect, useRef, useState} from 'react';

function getIndexKey(item, index) {
    return String(index);
}

/**
 * Returns the FlatList props of a list whose `items` are replaced whenever `filterKey` changes. The list then returns to its top
 * and updates the first `visibleItemCount` rows in place; the other rows follow in a later render.
 */
export function useFilteredList(items, filterKey, visibleItemCount) {
    const ref = useRef(null);
    const [renderedFilterKey, setRenderedFilterKey] = useState(filterKey);
    const isFilterNew = renderedFilterKey !== filterKey;

    useEffect(() => {
        if (isFilterNew) {
            ref.current?.scrollToOffset({offset: 0, animated: false});
            startTransition(() => setRenderedFilterKey(filterKey));
        }
    }, [filterKey, isFilterNew]);

    return {ref, data: isFilterNew ? items.slice(0, visibleItemCount) : items, keyExtractor: getIndexKey};
}
