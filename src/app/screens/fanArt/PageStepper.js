import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '#app/components/controls/IconButton.js';
import {Text} from '#app/components/Text.js';
import {SPACING} from '#app/theme/metrics.js';
import {formatNumber} from '#core/format/numbers.js';

/** The position in a pager, between the buttons that are the alternative to a swipe. */
export function PageStepper({index, pageCount, onChangeIndex}) {
    return (
        <View style={styles.stepper}>
            <IconButton disabled={index === 0} icon={ChevronLeft} label="Previous" onPress={() => onChangeIndex(index - 1)} />
            <Text aria-live="polite" style={styles.position} variant="number">
                {formatNumber(index + 1)} of {formatNumber(pageCount)}
            </Text>
            <IconButton disabled={index === pageCount - 1} icon={ChevronRight} label="Next" onPress={() => onChangeIndex(index + 1)} />
        </View>
    );
}

const styles = StyleSheet.create({
    stepper: {alignItems: 'center', flexDirection: 'row', marginRight: -SPACING.md},
    position: {minWidth: 60, textAlign: 'center'},
});
