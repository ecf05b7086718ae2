import List from 'lucide-react-native/icons/list';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {RadarChart} from '#app/components/charts/RadarChart.js';
import {Card} from '#app/components/layout/Card.js';
import {ListCard} from '#app/components/layout/ListCard.js';
import {MessageCard} from '#app/components/layout/MessageCard.js';
import {Section} from '#app/components/layout/Section.js';
import {Text} from '#app/components/Text.js';
import {SPACING} from '#app/theme/metrics.js';
import {formatNumber} from '#core/format/numbers.js';

/** The ability chart and the attributes table. */
export const HeroProfile = memo(function HeroProfile({hero}) {
    return (
        <>
            <Section label="Ability scores">
                <Card>
                    <RadarChart series={[{label: hero.name, scores: hero.scores, color: 'accent'}]} />
                </Card>
            </Section>
            <Section label="Attributes">
                {hero.attributes.length === 0 ? (
                    <MessageCard icon={List} message={`No attributes are published for ${hero.name} yet.`} />
                ) : (
                    <ListCard>
                        {hero.attributes.map(({key, value}) => (
                            <View accessible key={key} style={styles.row} testID="attribute-row">
                                <Text color="textSecondary" style={styles.label}>
                                    {key}
                                </Text>
                                <Text variant="emphasis">{formatNumber(value)}</Text>
                            </View>
                        ))}
                    </ListCard>
                )}
            </Section>
        </>
    );
});

const styles = StyleSheet.create({
    row: {alignItems: 'center', flexDirection: 'row', gap: SPACING.md, minHeight: 40, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm},
    label: {flex: 1},
});
