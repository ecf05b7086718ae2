import Plus from 'lucide-react-native/icons/plus';
import {StyleSheet} from 'react-native';
import {IconButton} from '#app/components/controls/IconButton.js';
import {RADIUS, SCREEN_MARGIN} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';

const BUTTON_SIZE = 56;

/** The bottom padding that keeps content clear of the button. */
export const ADD_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * SCREEN_MARGIN;

/** Floats in the bottom right corner of its parent. */
export function AddMatchButton({onPress}) {
    const {colors} = useTheme();

    return (
        <IconButton
            color="onAccent"
            icon={Plus}
            label="Add match"
            onPress={onPress}
            size={26}
            style={[styles.button, {backgroundColor: colors.accent}]}
            testID="add-match-button"
        />
    );
}

const styles = StyleSheet.create({
    button: {
        borderRadius: RADIUS.full,
        bottom: SCREEN_MARGIN,
        boxShadow: '0 4px 12px rgba(0, 0, 0, 0.3)',
        height: BUTTON_SIZE,
        position: 'absolute',
        right: SCREEN_MARGIN,
        width: BUTTON_SIZE,
    },
});
