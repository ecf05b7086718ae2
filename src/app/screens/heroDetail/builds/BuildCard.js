import Package from 'lucide-react-native/icons/package';
import Trophy from 'lucide-react-native/icons/trophy';
import {StyleSheet, View} from 'react-native';
import {Badge} from '#app/components/Badge.js';
import {FeedImage} from '#app/components/feed/FeedImage.js';
import {Icon} from '#app/components/Icon.js';
import {Card} from '#app/components/layout/Card.js';
import {Divider} from '#app/components/layout/Divider.js';
import {Text} from '#app/components/Text.js';
import {useIsCompact} from '#app/hooks/useIsCompact.js';
import {RADIUS, SPACING} from '#app/theme/metrics.js';
import {BUILD_ITEM_COUNT} from '#core/feed/enums.js';
import {Caption} from '../Caption.js';

const COMPACT_COLUMN_COUNT = BUILD_ITEM_COUNT / 2;

export function BuildCard({build: {sourceLabel, patch, items, emblem, spell}}) {
    const itemRows = useIsCompact() ? [items.slice(0, COMPACT_COLUMN_COUNT), items.slice(COMPACT_COLUMN_COUNT)] : [items];

    return (
        <Card style={styles.card} testID="build-card">
            <View style={styles.header}>
                <Icon color="accent" icon={Trophy} size={16} />
                <Text role="heading" style={styles.column} variant="emphasis">
                    {sourceLabel}
                </Text>
                <Badge label={`Patch ${patch}`} style={styles.patch} />
            </View>
            {itemRows.map((rowItems, rowIndex) => (
                <View key={rowIndex} style={styles.itemRow}>
                    {rowItems.map((item, columnIndex) => (
                        <View key={columnIndex} style={styles.item} testID="build-item">
                            <FeedImage path={item?.iconUrl ?? null} placeholderIcon={Package} placeholderSize={24} style={styles.itemIcon} />
                            <Caption style={styles.itemName}>{item?.name ?? 'Unknown item'}</Caption>
                        </View>
                    ))}
                </View>
            ))}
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
    itemRow: {flexDirection: 'row', marginHorizontal: -SPACING.xs},
    item: {alignItems: 'center', flex: 1, gap: SPACING.xs},
    itemIcon: {borderRadius: RADIUS.control, height: 48, width: 48},
    itemName: {alignSelf: 'stretch', fontSize: 11, lineHeight: 14, textAlign: 'center'},
    footer: {flexDirection: 'row', gap: SPACING.md},
    column: {flex: 1},
});
