import {StyleSheet, View} from 'react-native';
import {Text} from '#app/components/Text.js';
import {tintColor} from '#app/theme/colors.js';
import {RADIUS} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {MAX_SCORE_FONT_SCALE} from '#app/theme/typography.js';
import {getScoreColor} from '#app/theme/valueColors.js';
import {describePair, formatPairScore, PAIR_DECIMAL_COUNT} from '#core/draft/draftLabels.js';

const MIN_TINT_OPACITY = 0.1;
const MAX_TINT_OPACITY = 0.45;
const TINT_OPACITY_PER_SCORE = 8;

/** The tint grows with the magnitude of the score. */
export function MatchupCell({hero, pair}) {
    const {colors} = useTheme();
    const opacity = Math.min(MIN_TINT_OPACITY + Math.abs(pair.score ?? 0) * TINT_OPACITY_PER_SCORE, MAX_TINT_OPACITY);
    const backgroundColor = tintColor(colors[getScoreColor(pair.score, PAIR_DECIMAL_COUNT)], opacity);

    return (
        <View accessible aria-label={`${hero.name}: ${describePair(pair, 'counter')}`} role="img" style={[styles.cell, {backgroundColor}]}>
            <Text maxFontSizeMultiplier={MAX_SCORE_FONT_SCALE} variant="numberSmall">
                {formatPairScore(pair)}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    cell: {alignItems: 'center', borderRadius: RADIUS.badge, flex: 1, justifyContent: 'center'},
});
