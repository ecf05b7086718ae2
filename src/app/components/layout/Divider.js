import {StyleSheet, View} from 'react-native';
import {useTheme} from '#app/theme/ThemeProvider.js';

export function Divider({style}) {
    const {fillStyles} = useTheme();

    return <View style={[styles.divider, fillStyles.divider, style]} />;
}

const styles = StyleSheet.create({
    divider: {height: 1},
});
