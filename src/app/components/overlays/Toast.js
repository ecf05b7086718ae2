import {StyleSheet, View} from 'react-native';
import {RADIUS, SCREEN_MARGIN, SPACING} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {Button} from '../controls/Button.js';
import {EntranceView} from '../EntranceView.js';
import {Text} from '../Text.js';

/** Without an action, a toast lets touches through. */
export function Toast({message, actionLabel, onAction, bottomOffset}) {
    const {colors} = useTheme();

    return (
        <View style={[styles.container, !actionLabel && styles.passive, {marginBottom: bottomOffset + SPACING.md}]} testID="toast">
            <EntranceView initialScale={0.95} style={[styles.toast, {backgroundColor: colors.surfaceRaised, borderColor: colors.accent}]}>
                <Text style={styles.message} textBreakStrategy="balanced" variant="control">
                    {message}
                </Text>
                {actionLabel ? <Button isCompact label={actionLabel} onPress={onAction} variant="text" /> : null}
            </EntranceView>
        </View>
    );
}

const styles = StyleSheet.create({
    container: {marginHorizontal: SCREEN_MARGIN},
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
