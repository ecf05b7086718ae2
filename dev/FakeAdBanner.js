import Megaphone from 'lucide-react-native/icons/megaphone';
import {useEffect, useEffectEvent, useSyncExternalStore} from 'react';
import {StyleSheet, Text, View} from 'react-native';

/**
 * Returns an `AdBanner` that loads or fails on command. Like a real ad, it follows neither the app's theme nor the font scale.
 *
 * @param {object} resultSource
 * @param {() => 'load' | 'fail'} resultSource.getResult
 * @param {(listener: () => void) => () => void} resultSource.subscribeToChanges Reports each change of the result. Returns the unsubscribe function.
 */
export function createFakeAdBanner({getResult, subscribeToChanges}) {
    return function FakeAdBanner({onLoad, onError}) {
        const isLoaded = useSyncExternalStore(subscribeToChanges, getResult) === 'load';
        const reportResult = useEffectEvent(() => (isLoaded ? onLoad() : onError()));

        useEffect(() => {
            reportResult();
        }, [isLoaded]);

        if (!isLoaded) {
            return null;
        }

        return (
            <View accessible accessibilityLabel="Sample ad" style={styles.banner}>
                <View style={styles.logo}>
                    <Megaphone color="#FFFFFF" size={18} />
                </View>
                <View style={styles.copy}>
                    <Text allowFontScaling={false} numberOfLines={1} style={styles.title}>
                        Sample ad
                    </Text>
                    <Text allowFontScaling={false} numberOfLines={1} style={styles.caption}>
                        Sponsors keep Lanecall free
                    </Text>
                </View>
                <Text allowFontScaling={false} style={styles.badge}>
                    AD
                </Text>
            </View>
        );
    };
}

const styles = StyleSheet.create({
    banner: {alignItems: 'center', alignSelf: 'stretch', backgroundColor: '#232B45', flexDirection: 'row', gap: 12, height: 50, paddingHorizontal: 16},
    logo: {alignItems: 'center', backgroundColor: '#5661D6', borderRadius: 8, height: 32, justifyContent: 'center', width: 32},
    copy: {flex: 1},
    title: {color: '#EEF1F8', fontFamily: 'Inter-SemiBold', fontSize: 13, lineHeight: 17},
    caption: {color: '#B4BDD3', fontFamily: 'Inter-Regular', fontSize: 12, lineHeight: 16},
    badge: {
        borderColor: '#6C7797',
        borderRadius: 4,
        borderWidth: 1,
        color: '#B4BDD3',
        fontFamily: 'Inter-SemiBold',
        fontSize: 10,
        paddingHorizontal: 5,
        paddingVertical: 2,
    },
});
