import {SegmentedControl} from '#app/components/controls/SegmentedControl.js';
import {SwitchRow} from '#app/components/controls/SwitchRow.js';
import {ListCard} from '#app/components/layout/ListCard.js';

const TEAM_COUNT_OPTIONS = [
    {value: 1, label: 'One team'},
    {value: 2, label: 'Two teams'},
];

/** `onChange` receives the changed fields of `options`. */
export function TeamOptionsForm({options, onChange}) {
    return (
        <>
            <SegmentedControl label="Number of teams" onChange={(teamCount) => onChange({teamCount})} options={TEAM_COUNT_OPTIONS} value={options.teamCount} />
            <ListCard>
                <SwitchRow label="One per lane" onChange={(isOnePerLane) => onChange({isOnePerLane})} value={options.isOnePerLane} />
                <SwitchRow
                    disabled={options.teamCount === 1}
                    label="Allow duplicates across teams"
                    onChange={(allowsDuplicates) => onChange({allowsDuplicates})}
                    value={options.allowsDuplicates}
                />
            </ListCard>
        </>
    );
}
