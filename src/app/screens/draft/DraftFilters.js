import Calendar from 'lucide-react-native/icons/calendar';
import Crown from 'lucide-react-native/icons/crown';
import MapIcon from 'lucide-react-native/icons/map';
import {memo} from 'react';
import {DropdownRow} from '#app/components/controls/DropdownRow.js';
import {createOptions, RANK_OPTIONS} from '#app/components/controls/options.js';
import {formatPeriod} from '#core/draft/draftLabels.js';
import {LANES, PERIOD_DAYS} from '#core/feed/enums.js';

const PERIOD_OPTIONS = createOptions(PERIOD_DAYS, formatPeriod);
const LANE_OPTIONS = [{value: null, label: 'Any lane'}, ...createOptions(LANES)];

export const DraftFilters = memo(function DraftFilters({rank, periodDays, lane, onChange}) {
    return (
        <DropdownRow
            dropdowns={[
                {label: 'Rank', icon: Crown, options: RANK_OPTIONS, value: rank, onChange: (value) => onChange({rank: value})},
                {label: 'Date range', icon: Calendar, options: PERIOD_OPTIONS, value: periodDays, onChange: (value) => onChange({periodDays: value})},
                {label: 'My lane', icon: MapIcon, options: LANE_OPTIONS, value: lane, onChange: (value) => onChange({lane: value})},
            ]}
        />
    );
});
