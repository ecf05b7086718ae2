import {StyleSheet, View} from 'react-native';
import {Text} from '#app/components/Text.js';
import {tintColor} from '#app/theme/colors.js';
import {RADIUS, SPACING} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {RESULT_LABELS} from '#core/matches/matchLabels.js';
import {RESULT_COLORS} from './resultColors.js';

const MAX_RESULT_COUNT = 10;

/** The results of the first ten of `matches`, which are ordered newest first. */
export function RecentResults({matches}) {
    const {colors} = useTheme();
    const recentMatches = matches.slice(0, MAX_RESULT_COUNT);
    const label = recentMatches.length === 1 ? 'Last match' : `Last ${recentMatches.length}`;
    const resultLabels = recentMatches.map((match) => RESULT_LABELS[match.result]);

    return (
        <View accessible aria-label={`${label}, newest first: ${resultLabels.join(', ')}`} style={styles.row}>
            <Text color="textSecondary" style={styles.label} variant="caption">
                {label}
            </Text>
            {recentMatches.map(({id, result}) => (
                <View key={id} style={[styles.result, {backgroundColor: tintColor(colors[RESULT_COLORS[result]])}]}>
                    <Text allowFontScaling={false} color={RESULT_COLORS[result]} variant="numberSmall">
                        {RESULT_LABELS[result][0]}
                    </Text>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {alignItems: 'center', flexDirection: 'row', gap: SPACING.xs},
    label: {flexGrow: 1, flexShrink: 0, marginRight: SPACING.xs},
    result: {alignItems: 'center', borderRadius: RADIUS.badge, flexShrink: 1, height: 22, justifyContent: 'center', width: 22},
});
