import {useEffectEvent, useLayoutEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {buildFrameDocument} from './buildFrameDocument.js';

const FRAME_STYLE = {border: 0, height: '100%', position: 'absolute', width: '100%'};

/** A sandboxed iframe with the props of react-native-webview that the app uses. */
export function BrowserWebView({source, javaScriptEnabled = true, onMessage, onShouldStartLoadWithRequest, style, testID}) {
    const frameRef = useRef(null);

    const handleFrameMessage = useEffectEvent(({source: sender, data: message}) => {
        if (sender !== frameRef.current.contentWindow) {
            return;
        }

        if (message.type === 'message') {
            onMessage?.({nativeEvent: {data: message.data}});
        } else if (message.type === 'linkClick' && onShouldStartLoadWithRequest?.({url: message.url, navigationType: 'click', isTopFrame: true})) {
            sender.location.replace(message.url);
        }
    });

    useLayoutEffect(() => {
        const forwardMessage = (event) => handleFrameMessage(event);
        window.addEventListener('message', forwardMessage);

        return () => window.removeEventListener('message', forwardMessage);
    }, []);

    return (
        <View style={[styles.container, style]}>
            <iframe
                ref={frameRef}
                allow="autoplay *; fullscreen *"
                data-testid={testID}
                sandbox="allow-scripts"
                srcDoc={buildFrameDocument({html: source.html, javaScriptEnabled})}
                style={FRAME_STYLE}
                title="Web view"
            />
        </View>
    );
}

const styles = StyleSheet.create({
    container: {flex: 1, overflow: 'hidden'},
});
