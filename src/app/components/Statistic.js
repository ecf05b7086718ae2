import {StyleSheet, View} from 'react-native';
import {MAX_COLUMN_FONT_SCALE} from '#app/theme/typography.js';
import {Text} from './Text.js';

/** A large figure above its caption. Several of them share a row equally. */
export function Statistic({value, label, color = 'textPrimary', testID}) {
    return (
        <View accessible aria-label={`${label}: ${value}`} style={styles.statistic} testID={testID}>
            <Text color={color} variant="headline">
                {value}
            </Text>
            <Text color="textSecondary" maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE} style={styles.label} variant="caption">
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    statistic: {alignItems: 'center', flex: 1},
    label: {textAlign: 'center'},
});
