import VideoOff from 'lucide-react-native/icons/video-off';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider} from '#app/components/layout/Divider.js';
import {EmptyState} from '#app/components/layout/EmptyState.js';
import {ScrollContent} from '#app/components/layout/ScrollContent.js';
import {RichText} from '#app/components/richText/RichText.js';
import {Text} from '#app/components/Text.js';
import {SPACING} from '#app/theme/metrics.js';
import {formatGuideDetails} from '#core/guides/guideLabels.js';
import {VIDEO_BACKGROUND_COLOR} from '#core/guides/videoPage.js';
import {parseRichText} from '#core/richText/parseRichText.js';
import {useLoadAttempt} from './useLoadAttempt.js';
import {VideoPlayer} from './VideoPlayer.js';

/** The player, which is mounted only while `isFocused`, above the guide's description. */
export function VideoView({guide, isFocused, onRefresh}) {
    const attempt = useLoadAttempt();
    const blocks = useMemo(() => parseRichText(guide.body ?? '', {allowsLinks: true}), [guide.body]);
    const isUnavailable = attempt.hasFailed || guide.videoId === null;

    // The cached guide may name a video that has since been replaced.
    function retryVideo() {
        attempt.retryLoad();
        onRefresh();
    }

    // The key returns the description to its top, where the failure appears.
    return (
        <>
            {!isUnavailable && (
                <View style={styles.frame}>
                    {isFocused && <VideoPlayer guide={guide} key={attempt.key} onError={attempt.reportError} onProcessExit={attempt.reportProcessExit} />}
                </View>
            )}
            <ScrollContent key={String(isUnavailable)}>
                {isUnavailable && (
                    <View aria-live="polite">
                        <EmptyState
                            actionLabel="Retry"
                            icon={VideoOff}
                            message="Check your connection and try again."
                            onAction={retryVideo}
                            title="Video unavailable"
                        />
                        <Divider />
                    </View>
                )}
                <View style={styles.heading}>
                    <Text color="accent" variant="sectionLabel">
                        {formatGuideDetails(guide)}
                    </Text>
                    <Text role="heading" variant="headline">
                        {guide.title}
                    </Text>
                </View>
                <RichText blocks={blocks} />
            </ScrollContent>
        </>
    );
}

const styles = StyleSheet.create({
    frame: {aspectRatio: 16 / 9, backgroundColor: VIDEO_BACKGROUND_COLOR, marginBottom: SPACING.md, width: '100%'},
    heading: {gap: SPACING.xs},
});
