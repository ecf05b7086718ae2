import {memo} from 'react';
import {ScrollRow} from '../layout/ScrollRow.js';
import {Chip} from './Chip.js';

/** A scrolling row of chips of which one is selected. `options` is a list of `{value, label}`. */
export const ChipGroup = memo(function ChipGroup({label, options, value, onChange}) {
    return (
        <ScrollRow aria-label={label} role="radiogroup">
            {options.map((option) => (
                <Chip isSelected={option.value === value} key={option.label} label={option.label} onPress={() => onChange(option.value)} />
            ))}
        </ScrollRow>
    );
});
