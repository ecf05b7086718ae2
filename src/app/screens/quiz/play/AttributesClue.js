import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {RadarChart} from '#app/components/charts/RadarChart.js';
import {Card} from '#app/components/layout/Card.js';
import {Divider} from '#app/components/layout/Divider.js';
import {Text} from '#app/components/Text.js';
import {SPACING} from '#app/theme/metrics.js';
import {MAX_FONT_SCALE, TEXT_STYLES} from '#app/theme/typography.js';
import {formatNumber} from '#core/format/numbers.js';

const AXIS_LABEL_HEIGHT = TEXT_STYLES.caption.lineHeight + TEXT_STYLES.number.lineHeight;

/** The card's borders, padding, gaps and divider. */
const SPACING_HEIGHT = 28;

/** The ability chart takes the part of `height` that the text leaves free. */
export function AttributesClue({hero: {scores, attributes}, height}) {
    const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
    const textHeight = fontScale * (2 * AXIS_LABEL_HEIGHT + attributes.length * TEXT_STYLES.numberSmall.lineHeight);

    return (
        <Card style={styles.card} testID="quiz-clue">
            <RadarChart series={[{scores, color: 'accent'}]} size={Math.floor(height - textHeight - SPACING_HEIGHT)} />
            {attributes.length > 0 && <Divider />}
            <View>
                {attributes.map(({key, value}) => (
                    <View accessible key={key} style={styles.row}>
                        <Text color="textSecondary" numberOfLines={1} style={styles.label} variant="detail">
                            {key}
                        </Text>
                        <Text variant="numberSmall">{formatNumber(value)}</Text>
                    </View>
                ))}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {alignSelf: 'stretch', flex: 1, gap: SPACING.xs, justifyContent: 'space-evenly', paddingVertical: SPACING.sm},
    row: {alignItems: 'center', flexDirection: 'row', gap: SPACING.sm},
    label: {flex: 1},
});
