import Trophy from 'lucide-react-native/icons/trophy';
import {StyleSheet, View} from 'react-native';
import {Badge} from '#app/components/Badge.js';
import {Caption} from '#app/components/Caption.js';
import {Icon} from '#app/components/Icon.js';
import {Card} from '#app/components/layout/Card.js';
import {Divider} from '#app/components/layout/Divider.js';
import {Text} from '#app/components/Text.js';
import {SPACING} from '#app/theme/metrics.js';
import {BuildItems} from './BuildItems.js';

export function BuildCard({build: {sourceLabel, patch, items, emblem, spell}}) {
    return (
        <Card style={styles.card} testID="build-card">
            <View style={styles.header}>
                <Icon color="accent" icon={Trophy} size={16} />
                <Text role="heading" style={styles.column} variant="emphasis">
                    {sourceLabel}
                </Text>
                <Badge label={`Patch ${patch}`} style={styles.patch} />
            </View>
            <BuildItems items={items} />
            <Divider />
            <View style={styles.footer}>
                <View accessible style={styles.column}>
                    <Caption>Emblem</Caption>
                    <Text variant="emphasis">{emblem}</Text>
                </View>
                <View accessible style={styles.column}>
                    <Caption>Spell</Caption>
                    <Text variant="emphasis">{spell}</Text>
                </View>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {gap: SPACING.md},
    header: {alignItems: 'center', flexDirection: 'row', gap: SPACING.sm},
    patch: {maxWidth: '45%'},
    footer: {flexDirection: 'row', gap: SPACING.md},
    column: {flex: 1},
});
