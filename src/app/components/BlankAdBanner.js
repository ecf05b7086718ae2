import {useEffect} from 'react';

/**
 * The banner of release builds, which have no ad network. It reports a failure, so its slot collapses.
 *
 * @param {import('#core/ports.js').AdBannerProps} props
 */
export function BlankAdBanner({onError}) {
    useEffect(() => {
        onError();
    }, [onError]);

    return null;
}
