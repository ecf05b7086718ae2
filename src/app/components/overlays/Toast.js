import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RADIUS, SCREEN_MARGIN, SPACING, TAB_BAR_HEIGHT} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {Button} from '../controls/Button.js';
import {EntranceView} from '../EntranceView.js';
import {Text} from '../Text.js';

/** A message above the tab bar. Without an action, it lets touches through. */
export function Toast({message, actionLabel, onAction}) {
    const {colors} = useTheme();
    const insets = useSafeAreaInsets();

    return (
        <View style={[styles.container, !actionLabel && styles.passive, {bottom: insets.bottom + TAB_BAR_HEIGHT + SPACING.md}]} testID="toast">
            <EntranceView initialScale={0.95} style={[styles.toast, {backgroundColor: colors.surfaceRaised, borderColor: colors.accent}]}>
                <Text style={styles.message} variant="control">
                    {message}
                </Text>
                {actionLabel ? <Button isCompact label={actionLabel} onPress={onAction} variant="text" /> : null}
            </EntranceView>
        </View>
    );
}

const styles = StyleSheet.create({
    container: {left: SCREEN_MARGIN, position: 'absolute', right: SCREEN_MARGIN},
    passive: {pointerEvents: 'none'},
    toast: {
        alignItems: 'center',
        borderRadius: RADIUS.card,
        borderWidth: 1,
        boxShadow: '0 6px 20px rgba(0, 0, 0, 0.3)',
        flexDirection: 'row',
        gap: SPACING.md,
        paddingHorizontal: SPACING.lg,
    },
    message: {flex: 1, paddingVertical: SPACING.lg},
});
