import {View} from 'react-native';
import {useIsMounting} from '#app/hooks/useIsMounting.js';
import {ROW_HEIGHT} from '#app/theme/metrics.js';

const VISIBLE_ROW_COUNT = 3;

/** Mounts the rows that fit under the board first, and the rest of the array `children` in the background. The minimum height keeps the scroll position. */
export function SuggestionList({children}) {
    const isMounting = useIsMounting();

    return <View style={{minHeight: children.length * ROW_HEIGHT}}>{isMounting ? children.slice(0, VISIBLE_ROW_COUNT) : children}</View>;
}
