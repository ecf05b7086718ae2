import {Pressable, StyleSheet} from 'react-native';
import {tintColor} from '#app/theme/colors.js';
import {OPACITY, RADIUS} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {OUTCOME_MARKS} from './outcomeMarks.js';

const LABEL_SUFFIXES = {open: '', correct: ', correct answer', wrong: ', wrong answer', unselected: ''};

/** Not a Touchable, which would dim the feedback that a disabled option shows. */
export function OptionButton({label, optionIndex, status, onAnswer, style, children}) {
    const {colors} = useTheme();
    const mark = OUTCOME_MARKS[status];
    const colorStyle = mark
        ? {backgroundColor: tintColor(colors[mark.color], 0.18), borderColor: colors[mark.color]}
        : {backgroundColor: colors.surface, borderColor: colors.border};

    return (
        <Pressable
            aria-label={`${label}${LABEL_SUFFIXES[status]}`}
            disabled={status !== 'open'}
            onPress={() => onAnswer(optionIndex)}
            role="button"
            style={({pressed}) => [styles.option, colorStyle, style, pressed && styles.pressed]}
            testID={`quiz-option-${optionIndex}`}>
            {children}
        </Pressable>
    );
}

const styles = StyleSheet.create({
    option: {borderRadius: RADIUS.card, borderWidth: 1},
    pressed: {opacity: OPACITY.pressed},
});
