import DateTimePicker from '@react-native-community/datetimepicker';
import {StyleSheet} from 'react-native';
import {getCalendarDate} from '#core/format/dates.js';
import {createPickerDate} from './createPickerDate.js';

/**
 * The iOS calendar.
 *
 * @param {import('#core/ports.js').DatePickerProps} props
 */
export function InlineDatePicker({value, colorScheme, accentColor, onSelect, onDismiss}) {
    return (
        <DateTimePicker
            accentColor={accentColor}
            display="inline"
            mode="date"
            onDismiss={onDismiss}
            onValueChange={(_, date) => onSelect(getCalendarDate(date))}
            style={styles.calendar}
            testID="inline-date-picker"
            themeVariant={colorScheme}
            value={createPickerDate(value)}
        />
    );
}

const styles = StyleSheet.create({
    calendar: {alignSelf: 'center'},
});
