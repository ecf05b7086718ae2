import {useEffect, useRef, useState} from 'react';
import {FlatList} from 'react-native';

/** Shows `items[index]` and lets a swipe change `index`. `renderPage(item, index)` returns a view of `pageWidth`. Change the `key` with `pageWidth`. */
export function Pager({items, index, pageWidth, renderPage, onChangeIndex, ...listProps}) {
    const listRef = useRef(null);
    const visibleIndexRef = useRef(index);
    const [initialIndex] = useState(index);

    useEffect(() => {
        if (visibleIndexRef.current !== index) {
            visibleIndexRef.current = index;
            listRef.current.scrollToOffset({offset: index * pageWidth, animated: false});
        }
    }, [index, pageWidth]);

    function trackVisibleIndex({nativeEvent}) {
        // An event that arrives after another screen has covered the list has no width, and its offset is 0 on every page.
        if (nativeEvent.layoutMeasurement.width === 0) {
            return;
        }

        const visibleIndex = Math.min(Math.max(Math.round(nativeEvent.contentOffset.x / pageWidth), 0), items.length - 1);

        if (visibleIndex !== visibleIndexRef.current) {
            visibleIndexRef.current = visibleIndex;
            onChangeIndex(visibleIndex);
        }
    }

    return (
        <FlatList
            alwaysBounceHorizontal={false}
            data={items}
            getItemLayout={(_, pageIndex) => ({index: pageIndex, length: pageWidth, offset: pageIndex * pageWidth})}
            horizontal
            initialNumToRender={1}
            initialScrollIndex={Math.min(initialIndex, items.length - 1)}
            onScroll={trackVisibleIndex}
            pagingEnabled
            ref={listRef}
            renderItem={(page) => renderPage(page.item, page.index)}
            scrollEventThrottle={16}
            showsHorizontalScrollIndicator={false}
            windowSize={5}
            {...listProps}
        />
    );
}
