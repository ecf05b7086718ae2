import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import {getCalendarDate} from '#core/format/dates.js';
import {createPickerDate} from './createPickerDate.js';

/**
 * The Android date dialog, open while this component is mounted. Its colours come from AppTheme in styles.xml.
 *
 * @param {import('#core/ports.js').DatePickerProps} props
 */
export function DialogDatePicker({value, onSelect, onDismiss}) {
    const handleValueChange = useEffectEvent((_, date) => onSelect(getCalendarDate(date)));
    const handleDismiss = useEffectEvent(() => onDismiss());
    const getInitialDate = useEffectEvent(() => createPickerDate(value));

    useEffect(() => {
        DateTimePickerAndroid.open({mode: 'date', value: getInitialDate(), onValueChange: handleValueChange, onDismiss: handleDismiss, onError: handleDismiss});

        return () => {
            // Rejects when the activity is gone, and with it the dialog.
            DateTimePickerAndroid.dismiss('date').catch(() => {});
        };
    }, []);

    return null;
}
