import {useDeferredValue} from 'react';
import {View} from 'react-native';
import {ROW_HEIGHT} from '#app/theme/metrics.js';

const VISIBLE_ROW_COUNT = 3;

/** Mounts the rows that fit under the board first, and the rest of the array `children` in the background. The minimum height keeps the scroll position. */
export function SuggestionList({children}) {
    const isComplete = useDeferredValue(true, false);

    return <View style={{minHeight: children.length * ROW_HEIGHT}}>{isComplete ? children : children.slice(0, VISIBLE_ROW_COUNT)}</View>;
}
