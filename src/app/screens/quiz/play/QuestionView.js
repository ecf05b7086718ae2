import {StyleSheet, View} from 'react-native';
import {ScrollContent} from '#app/components/layout/ScrollContent.js';
import {Text} from '#app/components/Text.js';
import {useIsShortWindow} from '#app/hooks/useIsShortWindow.js';
import {SPACING} from '#app/theme/metrics.js';
import {MAX_COLUMN_FONT_SCALE, MAX_FONT_SCALE} from '#app/theme/typography.js';
import {MODE_TEXTS, OUTCOME_LABELS} from '#core/quiz/quizLabels.js';
import {Clue} from './Clue.js';
import {NameOptions} from './NameOptions.js';
import {OUTCOME_MARKS} from './outcomeMarks.js';
import {PortraitOptions} from './PortraitOptions.js';
import {StatusRing} from './StatusRing.js';

/** In a short window, the timer shares a row with the prompt, which leaves the clue its space. */
export function QuestionView({mode, question, questionIndex, response, onAnswer}) {
    const isShortWindow = useIsShortWindow();
    const optionProps = {question, response, onAnswer};

    return (
        <ScrollContent alwaysBounceVertical={false} contentContainerStyle={isShortWindow ? styles.shortContent : styles.content}>
            {!isShortWindow && (
                <View style={styles.row}>
                    <StatusRing response={response} size={56} />
                </View>
            )}
            <Clue mode={mode} question={question} questionIndex={questionIndex} />
            <View style={styles.row}>
                <Text
                    color={response === null ? 'textPrimary' : OUTCOME_MARKS[response.outcome].color}
                    maxFontSizeMultiplier={isShortWindow ? MAX_COLUMN_FONT_SCALE : MAX_FONT_SCALE}
                    style={isShortWindow ? styles.leadingPrompt : styles.centeredPrompt}
                    testID="quiz-prompt"
                    variant="title">
                    {response === null ? MODE_TEXTS[mode].prompt : OUTCOME_LABELS[response.outcome]}
                </Text>
                {isShortWindow && <StatusRing response={response} size={48} />}
            </View>
            {mode === 'name' ? <PortraitOptions {...optionProps} /> : <NameOptions mode={mode} {...optionProps} />}
        </ScrollContent>
    );
}

const styles = StyleSheet.create({
    content: {paddingBottom: SPACING.md, paddingTop: SPACING.lg},
    shortContent: {gap: SPACING.sm, paddingBottom: SPACING.md, paddingTop: SPACING.md},
    row: {alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, justifyContent: 'center'},
    leadingPrompt: {flex: 1},
    centeredPrompt: {flex: 1, textAlign: 'center'},
});
