import Calendar from 'lucide-react-native/icons/calendar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {Keyboard} from 'react-native';
import {Icon} from '#app/components/Icon.js';
import {useServices} from '#app/hooks/useServices.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {formatCalendarDateWithWeekday} from '#core/format/dates.js';
import {FieldButton} from './FieldButton.js';

export function DateField({value, error, isPickerOpen, onChange, onPickerOpenChange}) {
    const {DatePicker} = useServices();
    const {colors, scheme} = useTheme();

    function togglePicker() {
        Keyboard.dismiss();
        onPickerOpenChange(!isPickerOpen);
    }

    function selectDate(calendarDate) {
        onPickerOpenChange(false);
        onChange(calendarDate);
    }

    return (
        <>
            <FieldButton
                aria-expanded={isPickerOpen}
                error={error}
                label="Date"
                leadingElement={<Icon color="textSecondary" icon={Calendar} />}
                onPress={togglePicker}
                testID="match-date-field"
                trailingIcon={isPickerOpen ? ChevronUp : ChevronDown}
                value={formatCalendarDateWithWeekday(value)}
            />
            {isPickerOpen && (
                <DatePicker accentColor={colors.accent} colorScheme={scheme} onDismiss={() => onPickerOpenChange(false)} onSelect={selectDate} value={value} />
            )}
        </>
    );
}
