import {memo, useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useServices} from '#app/hooks/useServices.js';

/** Mounts the ad banner. The slot has no height until the banner has loaded, or after it has failed. */
export const AdSlot = memo(function AdSlot() {
    const {AdBanner} = useServices();
    const [isLoaded, setIsLoaded] = useState(false);
    const expandSlot = useCallback(() => setIsLoaded(true), []);
    const collapseSlot = useCallback(() => setIsLoaded(false), []);

    return (
        <View aria-hidden={!isLoaded} style={!isLoaded && styles.collapsed} testID="ad-banner">
            <AdBanner onError={collapseSlot} onLoad={expandSlot} />
        </View>
    );
});

const styles = StyleSheet.create({
    collapsed: {height: 0, overflow: 'hidden'},
});
