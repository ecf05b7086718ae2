import {StyleSheet, View} from 'react-native';
import {SPACING} from '#app/theme/metrics.js';
import {Text} from '../Text.js';

/** Content under an uppercase label. `accessory` appears at the right of the label. */
export function Section({label, accessory, children, style, testID}) {
    return (
        <View style={[styles.section, style]} testID={testID}>
            <View style={styles.header}>
                <Text color="textSecondary" role="heading" style={styles.label} variant="sectionLabel">
                    {label}
                </Text>
                {accessory}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    section: {gap: SPACING.sm},
    header: {alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, justifyContent: 'space-between'},
    label: {flexShrink: 1},
});
