import Gem from 'lucide-react-native/icons/gem';
import {StyleSheet, View} from 'react-native';
import {Icon} from '#app/components/Icon.js';
import {ListCard} from '#app/components/layout/ListCard.js';
import {Section} from '#app/components/layout/Section.js';
import {Text} from '#app/components/Text.js';
import {SPACING} from '#app/theme/metrics.js';
import {formatNumber} from '#core/format/numbers.js';
import {formatDiamonds} from '#core/news/newsLabels.js';

export function CostLines({costs}) {
    return (
        <Section label="Diamond cost">
            <ListCard>
                {costs.map(({label, diamonds}, costIndex) => (
                    <View accessible aria-label={`${label}: ${formatDiamonds(diamonds)}`} key={costIndex} style={styles.line} testID="cost-line">
                        <Text style={styles.label}>{label}</Text>
                        <Text color="diamond" variant="number">
                            {formatNumber(diamonds)}
                        </Text>
                        <Icon color="diamond" icon={Gem} size={16} />
                    </View>
                ))}
            </ListCard>
        </Section>
    );
}

const styles = StyleSheet.create({
    line: {alignItems: 'center', flexDirection: 'row', gap: SPACING.xs, padding: SPACING.md},
    label: {flex: 1, marginRight: SPACING.sm},
});
