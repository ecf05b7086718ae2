import {useEffect, useRef} from 'react';

/** Returns `value` or, while `isRetained` is true, the value that was last displayed. */
export function useRetainedValue(value, isRetained) {
    const displayedValueRef = useRef(value);
    const displayedValue = isRetained ? displayedValueRef.current : value;

    useEffect(() => {
        displayedValueRef.current = displayedValue;
    });

    return displayedValue;
}
