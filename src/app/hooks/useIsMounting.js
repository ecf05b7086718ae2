import {startTransition, useEffect, useState} from 'react';

/** Returns true until a background render that follows the mount. A component uses it to show its cheap part first. */
export function useIsMounting() {
    const [isMounting, setIsMounting] = useState(true);

    useEffect(() => startTransition(() => setIsMounting(false)), []);

    return isMounting;
}
