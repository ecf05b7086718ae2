import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {useOpenLink} from '#app/hooks/useOpenLink.js';
import {useServices} from '#app/hooks/useServices.js';

/** The URL of a page that is given as HTML. iOS asks before loading it. */
const PAGE_URL = 'about:blank';

/** A URL outside this list would go to `Linking` without reaching `onShouldStartLoadWithRequest`. */
const ALL_ORIGINS = ['*'];
const NO_DATA_DETECTORS = ['none'];

/** Shows `html` and never navigates: an https link opens in the system browser, and any other link does nothing. */
export function GuideWebView({html, onError, onProcessExit, ...webViewProps}) {
    const {WebView} = useServices();
    const openLink = useOpenLink();
    const source = useMemo(() => ({html}), [html]);

    function handleNavigationRequest({url}) {
        if (url === PAGE_URL) {
            return true;
        }

        openLink(url);

        return false;
    }

    return (
        <WebView
            allowsLinkPreview={false}
            dataDetectorTypes={NO_DATA_DETECTORS}
            onContentProcessDidTerminate={onProcessExit}
            onError={onError}
            onOpenWindow={({nativeEvent}) => openLink(nativeEvent.targetUrl)}
            onRenderProcessGone={onProcessExit}
            onShouldStartLoadWithRequest={handleNavigationRequest}
            originWhitelist={ALL_ORIGINS}
            source={source}
            style={styles.webView}
            {...webViewProps}
        />
    );
}

const styles = StyleSheet.create({
    // An opaque web view is white until its page has painted.
    webView: {backgroundColor: 'transparent'},
});
