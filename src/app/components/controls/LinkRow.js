import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {Icon} from '../Icon.js';
import {MenuRow} from './MenuRow.js';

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
