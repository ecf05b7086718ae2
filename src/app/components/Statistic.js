import {StyleSheet, View} from 'react-native';
import {Text} from './Text.js';

/** A large figure above its caption. Several of them share a row equally. */
export function Statistic({value, label, color = 'textPrimary', testID}) {
    return (
        <View accessible aria-label={`${label}: ${value}`} style={styles.statistic} testID={testID}>
            <Text color={color} variant="headline">
                {value}
            </Text>
            <Text color="textSecondary" style={styles.label} variant="caption">
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    statistic: {alignItems: 'center', flex: 1},
    label: {textAlign: 'center'},
});
