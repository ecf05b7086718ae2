import Trophy from 'lucide-react-native/icons/trophy';
import {StyleSheet, View} from 'react-native';
import {Badge} from '#app/components/Badge.js';
import {EntranceView} from '#app/components/EntranceView.js';
import {Card} from '#app/components/layout/Card.js';
import {Divider} from '#app/components/layout/Divider.js';
import {Statistic} from '#app/components/Statistic.js';
import {Text} from '#app/components/Text.js';
import {useRecord} from '#app/hooks/useRecord.js';
import {useIsShortWindow} from '#app/hooks/useIsShortWindow.js';
import {SPACING} from '#app/theme/metrics.js';
import {MAX_SCORE_FONT_SCALE} from '#app/theme/typography.js';
import {MISSING_VALUE} from '#core/format/numbers.js';
import {describeScore, formatQuizScore, MODE_TEXTS} from '#core/quiz/quizLabels.js';
import {getBestScore} from '#core/quiz/quizScores.js';
import {quizScoresRecord} from '#core/quiz/quizScoresRecord.js';
import {ProgressRing} from '../ProgressRing.js';

/** @param {{result: import('#app/store/quiz/quizSlice.js').QuizResult}} props */
export function ScoreCard({result: {mode, length, score, isNewBest}}) {
    const ringSize = useIsShortWindow() ? 132 : 156;
    const quizScores = useRecord(quizScoresRecord);
    const bestScoreText = quizScores.status === 'ready' ? formatQuizScore(getBestScore(quizScores.value, {mode, length}), length) : MISSING_VALUE;

    return (
        <Card style={styles.card}>
            <View style={styles.summary}>
                <Text color="textSecondary" variant="sectionLabel">
                    {MODE_TEXTS[mode].label} quiz
                </Text>
                <EntranceView>
                    <ProgressRing
                        accessible
                        aria-label={`Score: ${score} of ${length}`}
                        color="accent"
                        fraction={score / length}
                        size={ringSize}
                        strokeWidth={8}>
                        <Text maxFontSizeMultiplier={MAX_SCORE_FONT_SCALE} testID="quiz-score" variant="heroName">
                            {formatQuizScore(score, length)}
                        </Text>
                    </ProgressRing>
                </EntranceView>
                <Text style={styles.headline} variant="headline">
                    {describeScore(score, length)}
                </Text>
                {isNewBest && <Badge color="accent" icon={Trophy} isTinted label="New best score" />}
            </View>
            <Divider />
            <View style={styles.statistics}>
                <Statistic label="Correct" value={score} />
                <Statistic label="Missed" value={length - score} />
                <Statistic color="accent" label="Best score" testID="quiz-best-score" value={bestScoreText} />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {gap: SPACING.md},
    summary: {alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xs},
    headline: {textAlign: 'center'},
    statistics: {flexDirection: 'row'},
});
