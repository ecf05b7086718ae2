import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from '#app/components/controls/Button.js';
import {ActionFooter} from '#app/components/layout/ActionFooter.js';
import {ListCard} from '#app/components/layout/ListCard.js';
import {Screen} from '#app/components/layout/Screen.js';
import {ScrollContent} from '#app/components/layout/ScrollContent.js';
import {Section} from '#app/components/layout/Section.js';
import {StackHeader} from '#app/components/layout/StackHeader.js';
import {Notice} from '#app/components/Notice.js';
import {Text} from '#app/components/Text.js';
import {useFeed} from '#app/hooks/useFeed.js';
import {selectQuizResult} from '#app/store/quiz/quizSlice.js';
import {saveQuizScore, startQuiz} from '#app/store/quiz/quizThunks.js';
import {HEROES_KEY} from '#core/feed/feedKeys.js';
import {quizScoresRecord} from '#core/quiz/quizScoresRecord.js';
import {getSaveFailureMessage} from '#core/records/saveMessages.js';
import {useQuestionPools} from '../useQuestionPools.js';
import {MissedQuestionRow} from './MissedQuestionRow.js';
import {ScoreCard} from './ScoreCard.js';

export function QuizResultScreen({onClose, onOpenHero, onReplay}) {
    const dispatch = useDispatch();
    const result = useSelector(selectQuizResult);
    const {mode, length, missedQuestions, saveFailure} = result;
    const pool = useQuestionPools(useFeed({roster: HEROES_KEY})).find((candidate) => candidate.mode === mode);
    const canReplay = pool.unavailableReason === null;

    function replayQuiz() {
        dispatch(startQuiz(pool, length));
        onReplay();
    }

    return (
        <Screen testID="quiz-result-screen">
            <StackHeader onClose={onClose} title="Quiz Result" />
            <ScrollContent>
                {saveFailure !== null && <Notice isError message={getSaveFailureMessage(quizScoresRecord, saveFailure)} title="Best score not updated" />}
                {saveFailure === 'writeFailed' && <Button label="Save again" onPress={() => dispatch(saveQuizScore())} variant="secondary" />}
                <ScoreCard result={result} />
                {missedQuestions.length > 0 && (
                    <Section label="Missed questions">
                        <ListCard>
                            {missedQuestions.map((missedQuestion) => (
                                <MissedQuestionRow key={missedQuestion.questionIndex} missedQuestion={missedQuestion} mode={mode} onOpenHero={onOpenHero} />
                            ))}
                        </ListCard>
                    </Section>
                )}
            </ScrollContent>
            <ActionFooter>
                {!canReplay && (
                    <Text color="textSecondary" style={styles.reason} variant="detail">
                        {pool.unavailableReason}
                    </Text>
                )}
                <Button disabled={!canReplay} icon={RotateCcw} label="Replay" onPress={replayQuiz} />
            </ActionFooter>
        </Screen>
    );
}

const styles = StyleSheet.create({
    reason: {textAlign: 'center'},
});
