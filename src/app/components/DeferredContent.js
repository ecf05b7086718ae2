import {useDeferredValue} from 'react';

/**
 * Renders `children` in the background, so that the control which changed them responds first. Until then it shows the previous
 * children or, when it mounts, `placeholder` if one is given. The state of a controlled input inside it must be inside it too.
 */
export function DeferredContent({placeholder, children}) {
    return useDeferredValue(children, placeholder);
}
