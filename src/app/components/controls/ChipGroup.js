import {memo, useRef, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {SCREEN_MARGIN} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {ScrollRow} from '../layout/ScrollRow.js';
import {Chip} from './Chip.js';

/** A scrolling row of chips of which one is selected. `options` is a list of `{value, label}`. A pressed chip scrolls fully into view. */
export const ChipGroup = memo(function ChipGroup({label, options, value, onChange}) {
    const {isMotionReduced} = useTheme();
    const {width: windowWidth} = useWindowDimensions();
    const rowRef = useRef(null);
    const [layoutByOption] = useState(() => new Map());

    function selectOption(option) {
        const {x = 0, width = 0} = layoutByOption.get(option) ?? {};
        const isOnFirstPage = x + width + SCREEN_MARGIN <= windowWidth;

        rowRef.current.scrollTo({x: isOnFirstPage ? 0 : x + (width - windowWidth) / 2, animated: !isMotionReduced});
        onChange(option.value);
    }

    return (
        <ScrollRow aria-label={label} ref={rowRef} role="radiogroup">
            {options.map((option) => (
                <Chip
                    isSelected={option.value === value}
                    key={option.label}
                    label={option.label}
                    onLayout={({nativeEvent}) => layoutByOption.set(option, nativeEvent.layout)}
                    onPress={() => selectOption(option)}
                />
            ))}
        </ScrollRow>
    );
});
