import {useEffect, useRef} from 'react';

/** Returns a ref for a FlatList, and scrolls that list to its top whenever `resetKey` changes. */
export function useScrollReset(resetKey) {
    const listRef = useRef(null);
    const previousKeyRef = useRef(resetKey);

    useEffect(() => {
        if (previousKeyRef.current !== resetKey) {
            previousKeyRef.current = resetKey;
            listRef.current?.scrollToOffset({offset: 0, animated: false});
        }
    }, [resetKey]);

    return listRef;
}
