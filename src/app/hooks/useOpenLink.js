import {useCallback} from 'react';
import {Linking} from 'react-native';
import {useToast} from '#app/components/overlays/ToastProvider.js';
import {isHttpsUrl} from '#core/feed/richText.js';

/** Returns a stable function that opens an https URL in the system browser and reports a failure in a toast. It ignores any other URL. */
export function useOpenLink() {
    const showToast = useToast();

    return useCallback(
        async (url) => {
            if (!isHttpsUrl(url)) {
                return;
            }

            try {
                await Linking.openURL(url);
            } catch {
                showToast({message: 'Couldn’t open the link. Check that a browser is installed.'});
            }
        },
        [showToast],
    );
}
