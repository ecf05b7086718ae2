import {useEffectEvent, useLayoutEffect, useRef, useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {FeedRefreshControl} from '#app/components/feed/FeedRefreshControl.js';
import {SPACING} from '#app/theme/metrics.js';
import {CollapsingBar} from './header/CollapsingBar.js';

const STICKY_INDEXES = [1];

/**
 * A fixed bar above one scroll view, in which `header` scrolls away with `backdrop` and `tabs` stick to the top.
 * When `contentKey` changes, the children start at their top and the tabs do not move.
 */
export function CollapsingLayout({title, actions, backdrop, header, tabs, contentKey, onBack, onRefresh, children}) {
    const scrollViewRef = useRef(null);
    const offsetRef = useRef(0);
    const [headerHeight, setHeaderHeight] = useState(0);
    const [viewportHeight, setViewportHeight] = useState(0);
    const [scrollOffset] = useState(() => new Animated.Value(0));
    const [translateY] = useState(() => scrollOffset.interpolate({inputRange: [0, 1], outputRange: [0, -1], extrapolateLeft: 'clamp'}));
    const [trackScroll] = useState(() =>
        Animated.event([{nativeEvent: {contentOffset: {y: scrollOffset}}}], {
            useNativeDriver: true,
            listener({nativeEvent}) {
                offsetRef.current = nativeEvent.contentOffset.y;
            },
        }),
    );

    const scrollToContentTop = useEffectEvent(() => {
        if (offsetRef.current > headerHeight) {
            scrollViewRef.current.scrollTo({y: headerHeight, animated: false});
        }
    });

    useLayoutEffect(() => scrollToContentTop(), [contentKey]);

    return (
        <>
            <Animated.View style={[styles.backdrop, {transform: [{translateY}]}]}>{backdrop}</Animated.View>
            <CollapsingBar onBack={onBack} scrollOffset={scrollOffset} title={title}>
                {actions}
            </CollapsingBar>
            <Animated.ScrollView
                contentContainerStyle={{minHeight: viewportHeight + headerHeight}}
                onLayout={({nativeEvent}) => setViewportHeight(nativeEvent.layout.height)}
                onScroll={trackScroll}
                ref={scrollViewRef}
                refreshControl={<FeedRefreshControl onRefresh={onRefresh} />}
                scrollEventThrottle={16}
                stickyHeaderIndices={STICKY_INDEXES}
                testID="hero-detail-scroll-view">
                <View onLayout={({nativeEvent}) => setHeaderHeight(nativeEvent.layout.height)}>{header}</View>
                <View>{tabs}</View>
                <View style={styles.content}>{children}</View>
            </Animated.ScrollView>
        </>
    );
}

const styles = StyleSheet.create({
    backdrop: {left: 0, pointerEvents: 'none', position: 'absolute', right: 0, top: 0},
    content: {paddingBottom: SPACING.xl, paddingTop: SPACING.sm},
});
