import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useDispatch} from 'react-redux';
import {Badge} from '#app/components/Badge.js';
import {Screen} from '#app/components/layout/Screen.js';
import {StackHeader} from '#app/components/layout/StackHeader.js';
import {ConfirmDialog} from '#app/components/overlays/ConfirmDialog.js';
import {submitAnswer} from '#app/store/quiz/quizThunks.js';
import {describeOutcome, describeQuestion, formatProgress} from '#core/quiz/quizLabels.js';
import {calculateScore, getCurrentResponse} from '#core/quiz/quizRound.js';
import {QuestionView} from './QuestionView.js';
import {RoundProgress} from './RoundProgress.js';
import {useQuizTimer} from './useQuizTimer.js';

export function QuizPlayScreen({round, leaveConfirmation, onClose}) {
    const dispatch = useDispatch();
    const question = round.questions[round.questionIndex];
    const response = getCurrentResponse(round);
    const announcement = response === null ? describeQuestion(round) : describeOutcome(question, response.outcome);

    useQuizTimer(!round.isFinished && !leaveConfirmation.isPending);

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(announcement);
    }, [announcement]);

    return (
        <Screen testID="quiz-play-screen">
            <StackHeader onClose={onClose} title={formatProgress(round)}>
                <Badge label={`Score ${calculateScore(round)}`} />
            </StackHeader>
            <RoundProgress round={round} />
            <QuestionView
                mode={round.mode}
                onAnswer={(optionIndex) => dispatch(submitAnswer(optionIndex))}
                question={question}
                questionIndex={round.questionIndex}
                response={response}
            />
            {leaveConfirmation.isPending && (
                <ConfirmDialog
                    cancelLabel="Keep playing"
                    confirmLabel="Leave"
                    message="This round won’t count towards your best score."
                    onCancel={leaveConfirmation.cancelLeave}
                    onConfirm={leaveConfirmation.confirmLeave}
                    title="Leave the quiz?"
                />
            )}
        </Screen>
    );
}
