import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useEffect, useReducer} from 'react';
import {StyleSheet, View} from 'react-native';
import {useServices} from '#app/hooks/useServices.js';
import {RADIUS, SCREEN_MARGIN, SPACING} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {formatElapsedTime} from '#core/format/dates.js';
import {Button} from '../controls/Button.js';
import {Icon} from '../Icon.js';
import {Text} from '../Text.js';

const RENDER_INTERVAL_MS = 60000;

/**
 * Shows the age of the cached content while the device is offline or the last request failed.
 *
 * @param {{feed: import('#app/hooks/useFeed.js').Feed}} props
 */
export function LastUpdatedBanner({feed}) {
    const {colors} = useTheme();
    const {clock} = useServices();
    const [, forceRender] = useReducer((renderCount) => renderCount + 1, 0);
    const isVisible = feed.status === 'ready' && feed.isOutdated;

    useEffect(() => {
        if (!isVisible) {
            return undefined;
        }

        const timer = setInterval(forceRender, RENDER_INTERVAL_MS);

        return () => clearInterval(timer);
    }, [isVisible]);

    if (!isVisible) {
        return null;
    }

    return (
        <View aria-live="polite" style={[styles.banner, {backgroundColor: colors.surfaceRaised}]} testID="last-updated-banner">
            <Icon icon={CloudOff} size={16} />
            <Text style={styles.message} textBreakStrategy="balanced" variant="detail">
                Last updated {formatElapsedTime(feed.fetchedAt, clock.getTime())}
            </Text>
            <Button isBusy={feed.isRequesting} isCompact label="Retry" onPress={feed.refreshAll} style={styles.retry} variant="text" />
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        alignItems: 'center',
        borderRadius: RADIUS.control,
        flexDirection: 'row',
        gap: SPACING.sm,
        marginHorizontal: SCREEN_MARGIN,
        marginVertical: SPACING.xs,
        paddingHorizontal: SPACING.md,
    },
    message: {flex: 1, paddingVertical: SPACING.xs},
    retry: {marginVertical: -SPACING.xs},
});
