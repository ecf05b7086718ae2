import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useSelector} from 'react-redux';
import {Text} from '#app/components/Text.js';
import {selectRemainingSeconds} from '#app/store/quiz/quizSlice.js';
import {MAX_SCORE_FONT_SCALE} from '#app/theme/typography.js';
import {formatCount} from '#core/format/numbers.js';
import {QUESTION_DURATION_MS} from '#core/quiz/quizRules.js';
import {ProgressRing} from '../ProgressRing.js';

const WARNING_SECONDS = 5;

export function Countdown(ringProps) {
    const remainingSeconds = useSelector(selectRemainingSeconds);
    const isExpiring = remainingSeconds <= WARNING_SECONDS;

    useEffect(() => {
        if (isExpiring) {
            AccessibilityInfo.announceForAccessibility(`${WARNING_SECONDS} seconds left`);
        }
    }, [isExpiring]);

    return (
        <ProgressRing
            accessible
            aria-label={`${formatCount(remainingSeconds, 'second')} left`}
            color={isExpiring ? 'negative' : 'accent'}
            fraction={(remainingSeconds * 1000) / QUESTION_DURATION_MS}
            role="timer"
            testID="quiz-timer"
            {...ringProps}>
            <Text color={isExpiring ? 'negative' : 'textPrimary'} maxFontSizeMultiplier={MAX_SCORE_FONT_SCALE} variant="title">
                {remainingSeconds}
            </Text>
        </ProgressRing>
    );
}
