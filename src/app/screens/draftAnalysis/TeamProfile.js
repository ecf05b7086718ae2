import {StyleSheet, View} from 'react-native';
import {Card} from '#app/components/layout/Card.js';
import {Section} from '#app/components/layout/Section.js';
import {Meter} from '#app/components/Meter.js';
import {Text} from '#app/components/Text.js';
import {SPACING} from '#app/theme/metrics.js';
import {MAX_COLUMN_FONT_SCALE} from '#app/theme/typography.js';
import {SIDE_LABELS} from '#core/draft/draftLabels.js';
import {ABILITY_KEYS} from '#core/feed/enums.js';
import {ABILITY_LABELS} from '#core/format/labels.js';
import {MISSING_VALUE} from '#core/format/numbers.js';

/** The mean ability scores of both teams. The scores of an empty team are null. */
export function TeamProfile({allyScores, enemyScores}) {
    return (
        <Section label="Team profile">
            <Card style={styles.card}>
                <View style={styles.header}>
                    <Text color="ally" variant="sectionLabel">
                        {SIDE_LABELS.ally}
                    </Text>
                    <Text color="enemy" variant="sectionLabel">
                        {SIDE_LABELS.enemy}
                    </Text>
                </View>
                {ABILITY_KEYS.map((key) => (
                    <View
                        accessible
                        aria-label={`${ABILITY_LABELS[key]}: allies ${allyScores[key] ?? 'none'}, enemies ${enemyScores[key] ?? 'none'}`}
                        key={key}
                        role="img"
                        style={styles.row}>
                        <Text style={styles.score} variant="numberSmall">
                            {allyScores[key] ?? MISSING_VALUE}
                        </Text>
                        <Meter color="ally" fraction={(allyScores[key] ?? 0) / 100} isReversed style={styles.meter} />
                        <Text color="textSecondary" maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE} style={styles.label} variant="caption">
                            {ABILITY_LABELS[key]}
                        </Text>
                        <Meter color="enemy" fraction={(enemyScores[key] ?? 0) / 100} style={styles.meter} />
                        <Text style={[styles.score, styles.enemyScore]} variant="numberSmall">
                            {enemyScores[key] ?? MISSING_VALUE}
                        </Text>
                    </View>
                ))}
            </Card>
        </Section>
    );
}

const styles = StyleSheet.create({
    card: {gap: SPACING.sm},
    header: {flexDirection: 'row', justifyContent: 'space-between'},
    row: {alignItems: 'center', flexDirection: 'row', gap: SPACING.xs},
    score: {minWidth: 26},
    enemyScore: {textAlign: 'right'},
    meter: {flex: 1},
    label: {textAlign: 'center', width: 92},
});
