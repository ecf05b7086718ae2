import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '#app/theme/ThemeProvider.js';

/**
 * The root of a screen: keeps its children clear of the system bars and the keyboard.
 * `isTab` leaves the bottom inset to the tab bar. `isTopInsetIgnored` lets the children draw under the status bar.
 */
export function Screen({isTab = false, isTopInsetIgnored = false, children, testID}) {
    const {colors} = useTheme();
    const insets = useSafeAreaInsets();
    const paddingTop = isTopInsetIgnored ? 0 : insets.top;
    const paddingBottom = isTab ? 0 : insets.bottom;

    return (
        <KeyboardAvoidingView behavior="padding" style={[styles.fill, {backgroundColor: colors.background}]} testID={testID}>
            <View style={[styles.fill, {paddingBottom, paddingLeft: insets.left, paddingRight: insets.right, paddingTop}]}>{children}</View>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    fill: {flex: 1},
});
