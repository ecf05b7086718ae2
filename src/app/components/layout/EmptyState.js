import {StyleSheet, View} from 'react-native';
import {useIsShortWindow} from '#app/hooks/useIsShortWindow.js';
import {RADIUS, SPACING} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {Button} from '../controls/Button.js';
import {Icon} from '../Icon.js';
import {Text} from '../Text.js';

/** Fills the free space with an icon, a title, a sentence and, with `actionLabel`, a button. */
export function EmptyState({icon, title, message, actionLabel, onAction, isActionBusy, testID}) {
    const {colors} = useTheme();
    const isShortWindow = useIsShortWindow();
    const circleSize = isShortWindow ? 44 : 104;

    return (
        <View style={[styles.container, isShortWindow && styles.shortContainer]} testID={testID}>
            <View style={[styles.circle, {backgroundColor: colors.surface, borderColor: colors.border, height: circleSize, width: circleSize}]}>
                <Icon color="accent" icon={icon} size={Math.round(circleSize * 0.44)} />
            </View>
            {isShortWindow && <View style={styles.flexibleGap} />}
            <Text role="heading" style={styles.text} textBreakStrategy="balanced" variant={isShortWindow ? 'title' : 'headline'}>
                {title}
            </Text>
            <Text color="textSecondary" style={styles.text} textBreakStrategy="balanced" variant={isShortWindow ? 'detail' : 'body'}>
                {message}
            </Text>
            {isShortWindow && <View style={styles.flexibleGap} />}
            {actionLabel ? (
                <Button
                    isBusy={isActionBusy}
                    isCompact={isShortWindow}
                    label={actionLabel}
                    onPress={() => onAction()}
                    style={[styles.action, isShortWindow && styles.shortAction]}
                />
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    container: {alignItems: 'center', flexGrow: 1, gap: SPACING.sm, justifyContent: 'center', paddingHorizontal: SPACING.xl, paddingVertical: SPACING.lg},
    shortContainer: {gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
    // Takes only free space, so that the button stays in view below a tall header.
    flexibleGap: {flexGrow: 1, maxHeight: SPACING.sm},
    circle: {alignItems: 'center', borderRadius: RADIUS.full, borderWidth: 1, justifyContent: 'center', marginBottom: SPACING.xs},
    text: {maxWidth: 330, textAlign: 'center'},
    action: {marginTop: SPACING.md, minWidth: 160},
    shortAction: {marginTop: 0},
});
