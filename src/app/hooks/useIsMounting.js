import {startTransition, useEffect, useState} from 'react';

/**
 * Returns true until a background render that follows the mount. A component uses it to show its cheap part first.
 * Unlike the placeholder of DeferredContent, it also applies to a mount inside a deferred render, and it delays no later update.
 */
export function useIsMounting() {
    const [isMounting, setIsMounting] = useState(true);

    useEffect(() => startTransition(() => setIsMounting(false)), []);

    return isMounting;
}
