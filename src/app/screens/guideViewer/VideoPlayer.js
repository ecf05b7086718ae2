import {useEffect, useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useIsForeground} from '#app/hooks/useIsForeground.js';
import {useServices} from '#app/hooks/useServices.js';
import {PALETTES} from '#app/theme/colors.js';
import {getVideoPath} from '#core/feed/mediaPaths.js';
import {buildVideoPage, METADATA_TIMEOUT_MS, parseVideoEvent, VIDEO_BACKGROUND_COLOR} from '#core/guides/videoPage.js';
import {GuideWebView} from './GuideWebView.js';

/** One attempt to play the video of `guide`. Calls `onError` after a media error, a page error or the metadata timeout. */
export function VideoPlayer({guide, onError, onProcessExit}) {
    const {feedClient} = useServices();
    const isForeground = useIsForeground();
    const [hasMetadata, setHasMetadata] = useState(false);

    // A suspended web view cannot load, so time in the background does not count.
    useEffect(() => {
        if (hasMetadata || !isForeground) {
            return undefined;
        }

        const timer = setTimeout(onError, METADATA_TIMEOUT_MS);

        return () => clearTimeout(timer);
    }, [hasMetadata, isForeground, onError]);

    function handleMessage({nativeEvent}) {
        const eventName = parseVideoEvent(nativeEvent.data);

        if (eventName === 'loadedmetadata') {
            setHasMetadata(true);
        } else if (eventName === 'error') {
            onError();
        }
    }

    return (
        <View style={StyleSheet.absoluteFill} testID="video-player">
            <GuideWebView
                allowsFullscreenVideo
                allowsInlineMediaPlayback
                allowsPictureInPictureMediaPlayback={false}
                html={buildVideoPage({videoUrl: feedClient.resolveUrl(getVideoPath(guide.videoId)), title: guide.title})}
                mediaPlaybackRequiresUserAction={false}
                onError={onError}
                onMessage={handleMessage}
                onProcessExit={onProcessExit}
                scrollEnabled={false}
                testID="video-web-view"
            />
            {!hasMetadata && (
                <ActivityIndicator aria-label="Loading video" color={PALETTES.dark.accent} size="large" style={[StyleSheet.absoluteFill, styles.cover]} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    cover: {backgroundColor: VIDEO_BACKGROUND_COLOR},
});
