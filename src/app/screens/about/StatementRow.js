import {StyleSheet, View} from 'react-native';
import {Icon} from '#app/components/Icon.js';
import {Text} from '#app/components/Text.js';
import {SPACING} from '#app/theme/metrics.js';

export function StatementRow({icon, color = 'accent', title, children}) {
    return (
        <View accessible style={styles.row}>
            <View style={styles.heading}>
                <Icon color={color} icon={icon} size={18} />
                <Text style={styles.title} variant="emphasis">
                    {title}
                </Text>
            </View>
            <Text color="textSecondary" variant="paragraph">
                {children}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
    heading: {alignItems: 'center', flexDirection: 'row', gap: SPACING.sm},
    title: {flex: 1},
});
