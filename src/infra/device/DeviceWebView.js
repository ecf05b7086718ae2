import {WebView} from 'react-native-webview';

/** A web view that sends no URL to a safe-browsing provider. This prop covers iOS; AndroidManifest.xml covers Android. */
export function DeviceWebView(props) {
    return <WebView {...props} fraudulentWebsiteWarningEnabled={false} />;
}
