import Play from 'lucide-react-native/icons/play';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from '#app/components/controls/Button.js';
import {createOptions} from '#app/components/controls/options.js';
import {SegmentedControl} from '#app/components/controls/SegmentedControl.js';
import {FeedRefreshControl} from '#app/components/feed/FeedRefreshControl.js';
import {ActionFooter} from '#app/components/layout/ActionFooter.js';
import {ScrollContent} from '#app/components/layout/ScrollContent.js';
import {Section} from '#app/components/layout/Section.js';
import {Notice} from '#app/components/Notice.js';
import {Text} from '#app/components/Text.js';
import {useRecord} from '#app/hooks/useRecord.js';
import {selectQuizSetup, updateQuizSetup} from '#app/store/quiz/quizSlice.js';
import {startQuiz} from '#app/store/quiz/quizThunks.js';
import {SPACING} from '#app/theme/metrics.js';
import {QUESTION_DURATION_MS, QUIZ_LENGTHS} from '#core/quiz/quizRules.js';
import {getBestScore} from '#core/quiz/quizScores.js';
import {quizScoresRecord} from '#core/quiz/quizScoresRecord.js';
import {describeRecordProblem, isRecordProblem} from '#core/records/recordProblems.js';
import {useQuestionPools} from '../useQuestionPools.js';
import {ModeCard} from './ModeCard.js';

const LENGTH_OPTIONS = createOptions(QUIZ_LENGTHS, (length) => `${length} questions`);

export function QuizSetupForm({feed, onStart}) {
    const dispatch = useDispatch();
    const {mode: preferredMode, length} = useSelector(selectQuizSetup);
    const quizScores = useRecord(quizScoresRecord);
    const pools = useQuestionPools(feed);
    const playablePools = pools.filter((pool) => pool.unavailableReason === null);
    const selectedPool = playablePools.find((pool) => pool.mode === preferredMode) ?? playablePools[0];
    const timeLimit = (
        <Text color="textSecondary" variant="caption">
            {QUESTION_DURATION_MS / 1000} seconds per question
        </Text>
    );

    function startSelectedQuiz() {
        dispatch(startQuiz(selectedPool, length));
        onStart();
    }

    return (
        <>
            <ScrollContent contentContainerStyle={styles.content} refreshControl={<FeedRefreshControl onRefresh={feed.refreshAll} />} testID="quiz-setup-list">
                {isRecordProblem(quizScores.status) && <Notice isError {...describeRecordProblem(quizScoresRecord, quizScores.status)} />}
                <SegmentedControl
                    label="Length"
                    onChange={(newLength) => dispatch(updateQuizSetup({length: newLength}))}
                    options={LENGTH_OPTIONS}
                    value={length}
                />
                <Section accessory={timeLimit} label="Mode">
                    <View aria-label="Mode" role="radiogroup" style={styles.modes}>
                        {pools.map(({mode, unavailableReason}) => (
                            <ModeCard
                                bestScore={getBestScore(quizScores.value, {mode, length})}
                                isSelected={mode === selectedPool?.mode}
                                key={mode}
                                length={length}
                                mode={mode}
                                onSelect={() => dispatch(updateQuizSetup({mode}))}
                                unavailableReason={unavailableReason}
                            />
                        ))}
                    </View>
                </Section>
            </ScrollContent>
            <ActionFooter>
                <Button disabled={selectedPool === undefined} icon={Play} label="Start quiz" onPress={startSelectedQuiz} />
            </ActionFooter>
        </>
    );
}

const styles = StyleSheet.create({
    content: {paddingBottom: SPACING.xs},
    modes: {gap: SPACING.sm},
});
