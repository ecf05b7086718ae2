import {StyleSheet} from 'react-native';
import {EntranceView} from '#app/components/EntranceView.js';
import {Icon} from '#app/components/Icon.js';
import {Text} from '#app/components/Text.js';
import {MAX_COLUMN_FONT_SCALE, MAX_FONT_SCALE} from '#app/theme/typography.js';
import {OUTCOME_MARKS} from './outcomeMarks.js';

/** A hero's name and, for a correct or wrong option, its mark. The parent is a row, which `isNarrow` when it is half the screen wide. */
export function OptionLabel({name, status, isNarrow}) {
    return (
        <>
            <Text maxFontSizeMultiplier={isNarrow ? MAX_COLUMN_FONT_SCALE : MAX_FONT_SCALE} style={styles.name} variant={isNarrow ? 'number' : 'emphasis'}>
                {name}
            </Text>
            {status in OUTCOME_MARKS && (
                <EntranceView initialScale={0.5} testID={`quiz-mark-${status}`}>
                    <Icon {...OUTCOME_MARKS[status]} />
                </EntranceView>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    name: {flex: 1},
});
