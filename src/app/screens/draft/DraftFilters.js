import Calendar from 'lucide-react-native/icons/calendar';
import Crown from 'lucide-react-native/icons/crown';
import MapIcon from 'lucide-react-native/icons/map';
import {memo} from 'react';
import {useWindowDimensions} from 'react-native';
import {Dropdown} from '#app/components/controls/Dropdown.js';
import {DropdownRow} from '#app/components/controls/DropdownRow.js';
import {createOptions, RANK_OPTIONS} from '#app/components/controls/options.js';
import {formatPeriod} from '#core/draft/draftLabels.js';
import {LANES, PERIOD_DAYS} from '#core/feed/enums.js';
import {formatRank} from '#core/format/labels.js';

const PERIOD_OPTIONS = createOptions(PERIOD_DAYS, formatPeriod);
const LANE_OPTIONS = [{value: null, label: 'Any lane'}, ...createOptions(LANES)];
const ICONS = {rank: Crown, period: Calendar, lane: MapIcon};

// Beyond these limits, the icons would push the last filter onto a second line.
const MIN_WIDTH_WITH_ICONS = 390;
const MAX_RANK_LENGTH_WITH_ICONS = 9;

export const DraftFilters = memo(function DraftFilters({rank, periodDays, lane, onChange}) {
    const {width, fontScale} = useWindowDimensions();
    const icons = width / fontScale >= MIN_WIDTH_WITH_ICONS && formatRank(rank).length <= MAX_RANK_LENGTH_WITH_ICONS ? ICONS : {};

    return (
        <DropdownRow>
            <Dropdown icon={icons.rank} label="Rank" onChange={(value) => onChange({rank: value})} options={RANK_OPTIONS} value={rank} />
            <Dropdown icon={icons.period} label="Date range" onChange={(value) => onChange({periodDays: value})} options={PERIOD_OPTIONS} value={periodDays} />
            <Dropdown icon={icons.lane} label="My lane" onChange={(value) => onChange({lane: value})} options={LANE_OPTIONS} value={lane} />
        </DropdownRow>
    );
});
