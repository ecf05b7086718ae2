import {StyleSheet} from 'react-native';
import {EntranceView} from '#app/components/EntranceView.js';
import {Icon} from '#app/components/Icon.js';
import {Text} from '#app/components/Text.js';
import {OUTCOME_MARKS} from './outcomeMarks.js';

/** A hero's name and, for a correct or wrong option, its mark. The parent is a row. */
export function OptionLabel({name, status, variant}) {
    return (
        <>
            <Text style={styles.name} variant={variant}>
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
