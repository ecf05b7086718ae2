import {memo, useEffect, useRef, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {SCREEN_MARGIN} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {ScrollRow} from '../layout/ScrollRow.js';
import {Chip} from './Chip.js';

/** A scrolling row of chips of which one is selected. `options` is a list of `{value, label}`. A newly selected chip scrolls into view. */
export const ChipGroup = memo(function ChipGroup({label, options, value, onChange}) {
    const {isMotionReduced} = useTheme();
    const {width: windowWidth} = useWindowDimensions();
    const rowRef = useRef(null);
    const [layoutByValue] = useState(() => new Map());

    useEffect(() => {
        if (!layoutByValue.has(value)) {
            return;
        }

        const {x, width} = layoutByValue.get(value);
        const isOnFirstPage = x + width + SCREEN_MARGIN <= windowWidth;

        rowRef.current.scrollTo({x: isOnFirstPage ? 0 : x + (width - windowWidth) / 2, animated: !isMotionReduced});
    }, [isMotionReduced, layoutByValue, value, windowWidth]);

    return (
        <ScrollRow aria-label={label} ref={rowRef} role="radiogroup">
            {options.map((option) => (
                <Chip
                    isSelected={option.value === value}
                    key={option.label}
                    label={option.label}
                    onLayout={({nativeEvent}) => layoutByValue.set(option.value, nativeEvent.layout)}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </ScrollRow>
    );
});
