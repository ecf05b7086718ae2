import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SCREEN_MARGIN, SPACING} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {BestPickPanel} from '../draft/bestPick/BestPickPanel.js';

/** The live best pick. Like a tab bar, it fills the bottom inset, unless the keyboard covers that. */
export function PickerFooter({isKeyboardVisible, ...panelProps}) {
    const {colors} = useTheme();
    const insets = useSafeAreaInsets();
    const paddingBottom = isKeyboardVisible ? 0 : insets.bottom;

    return (
        <View style={[styles.footer, {backgroundColor: colors.surface, borderTopColor: colors.border, paddingBottom}]} testID="picker-footer">
            <BestPickPanel {...panelProps} />
        </View>
    );
}

const styles = StyleSheet.create({
    footer: {borderTopWidth: 1, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm},
});
