import {ActivityIndicator} from 'react-native';
import {MenuRow} from '#app/components/controls/MenuRow.js';
import {useTheme} from '#app/theme/ThemeProvider.js';

/** A row that starts a task. It shows a spinner while `isBusy`, and is disabled while another task of its section runs. */
export function TaskRow({isBusy, isSectionBusy, onPress, ...menuRowProps}) {
    const {colors} = useTheme();

    return (
        <MenuRow
            accessory={isBusy && <ActivityIndicator aria-hidden color={colors.accent} />}
            aria-busy={isBusy}
            disabled={isSectionBusy && !isBusy}
            onPress={isBusy ? null : onPress}
            {...menuRowProps}
        />
    );
}
