import VideoOff from 'lucide-react-native/icons/video-off';
import {StyleSheet, View} from 'react-native';
import {EmptyState} from '#app/components/layout/EmptyState.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {VIDEO_BACKGROUND_COLOR} from '#core/guides/videoPage.js';
import {useLoadAttempt} from './useLoadAttempt.js';
import {VideoPlayer} from './VideoPlayer.js';

/** The player, which is mounted only while `isFocused`, or "Video unavailable". Retry also calls `onRefresh`, because the guide may name a new video by now. */
export function VideoView({guide, isFocused, onRefresh}) {
    const {colors} = useTheme();
    const attempt = useLoadAttempt();

    function retryVideo() {
        attempt.retryLoad();
        onRefresh();
    }

    if (attempt.hasFailed || guide.videoId === null) {
        return (
            <View aria-live="polite" style={[styles.failure, {borderColor: colors.border}]}>
                <EmptyState
                    actionLabel="Retry"
                    icon={VideoOff}
                    message="Check your connection and try again."
                    onAction={retryVideo}
                    testID="video-unavailable"
                    title="Video unavailable"
                />
            </View>
        );
    }

    return (
        <View style={styles.frame}>
            {isFocused && <VideoPlayer guide={guide} key={attempt.key} onError={attempt.reportError} onProcessExit={attempt.reportProcessExit} />}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {aspectRatio: 16 / 9, backgroundColor: VIDEO_BACKGROUND_COLOR, width: '100%'},
    failure: {borderBottomWidth: 1},
});
