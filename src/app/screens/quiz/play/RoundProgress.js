import {StyleSheet, View} from 'react-native';
import {RADIUS, SCREEN_MARGIN, SPACING} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {OUTCOME_MARKS} from './outcomeMarks.js';

function getSegmentColor({responses, questionIndex}, segmentIndex) {
    if (segmentIndex < responses.length) {
        return OUTCOME_MARKS[responses[segmentIndex].outcome].color;
    }

    return segmentIndex === questionIndex ? 'textSecondary' : 'border';
}

/** One segment per question. The header states the same progress and score in words. */
export function RoundProgress({round}) {
    const {colors} = useTheme();

    return (
        <View aria-hidden style={styles.track}>
            {round.questions.map((_, segmentIndex) => (
                <View key={segmentIndex} style={[styles.segment, {backgroundColor: colors[getSegmentColor(round, segmentIndex)]}]} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    track: {flexDirection: 'row', gap: SPACING.xs, marginHorizontal: SCREEN_MARGIN},
    segment: {borderRadius: RADIUS.full, flex: 1, height: 4},
});
