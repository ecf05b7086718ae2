import Calendar from 'lucide-react-native/icons/calendar';
import Crown from 'lucide-react-native/icons/crown';
import MapIcon from 'lucide-react-native/icons/map';
import {memo} from 'react';
import {Dropdown} from '#app/components/controls/Dropdown.js';
import {createOptions, RANK_OPTIONS} from '#app/components/controls/options.js';
import {ScrollRow} from '#app/components/layout/ScrollRow.js';
import {useIsCompact} from '#app/hooks/useIsCompact.js';
import {formatPeriod} from '#core/draft/draftLabels.js';
import {LANES, PERIOD_DAYS} from '#core/feed/enums.js';

const PERIOD_OPTIONS = createOptions(PERIOD_DAYS, formatPeriod);
const LANE_OPTIONS = [{value: null, label: 'Any lane'}, ...createOptions(LANES)];
const ICONS = {rank: Crown, period: Calendar, lane: MapIcon};

export const DraftFilters = memo(function DraftFilters({rank, periodDays, lane, onChange}) {
    const icons = useIsCompact() ? {} : ICONS;

    return (
        <ScrollRow>
            <Dropdown icon={icons.rank} label="Rank" onChange={(value) => onChange({rank: value})} options={RANK_OPTIONS} value={rank} />
            <Dropdown icon={icons.period} label="Date range" onChange={(value) => onChange({periodDays: value})} options={PERIOD_OPTIONS} value={periodDays} />
            <Dropdown icon={icons.lane} label="My lane" onChange={(value) => onChange({lane: value})} options={LANE_OPTIONS} value={lane} />
        </ScrollRow>
    );
});
