import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {MenuRow} from '#app/components/controls/MenuRow.js';
import {Icon} from '#app/components/Icon.js';

/** A menu row that opens another screen. */
export function LinkRow({label, description, ...rowProps}) {
    return (
        <MenuRow
            accessibilityHint={description}
            accessory={<Icon color="textSecondary" icon={ChevronRight} size={18} />}
            aria-label={label}
            description={description}
            label={label}
            {...rowProps}
        />
    );
}
