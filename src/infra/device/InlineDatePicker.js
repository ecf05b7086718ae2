import DateTimePicker from '@react-native-community/datetimepicker';
import {StyleSheet} from 'react-native';
import {fromPickerDate, toPickerDate} from './pickerDates.js';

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
            onValueChange={(_, date) => onSelect(fromPickerDate(date))}
            style={styles.calendar}
            testID="inline-date-picker"
            themeVariant={colorScheme}
            value={toPickerDate(value)}
        />
    );
}

const styles = StyleSheet.create({
    calendar: {alignSelf: 'center'},
});
