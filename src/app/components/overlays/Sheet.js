import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {Animated, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useEntranceProgress} from '#app/hooks/useEntranceProgress.js';
import {RADIUS, SPACING} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {IconButton} from '../controls/IconButton.js';
import {Text} from '../Text.js';
import {Overlay} from './Overlay.js';

/** A bottom sheet, open while it is mounted. */
export function Sheet({title, onClose, children}) {
    const {colors} = useTheme();
    const insets = useSafeAreaInsets();
    const progress = useEntranceProgress();
    const [translateY] = useState(() => progress.interpolate({inputRange: [0, 1], outputRange: [64, 0]}));

    return (
        <Overlay onClose={onClose} style={[styles.overlay, {paddingTop: insets.top + SPACING.xxl}]}>
            <Animated.View style={[styles.sheet, {backgroundColor: colors.surface, transform: [{translateY}]}]} testID="sheet">
                <View style={styles.header}>
                    <Text role="heading" style={styles.title} variant="title">
                        {title}
                    </Text>
                    <IconButton color="textSecondary" icon={X} label={`Close ${title}`} onPress={onClose} size={20} />
                </View>
                <ScrollView
                    alwaysBounceVertical={false}
                    contentContainerStyle={{paddingBottom: insets.bottom + SPACING.md}}
                    keyboardShouldPersistTaps="handled">
                    {children}
                </ScrollView>
            </Animated.View>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    overlay: {justifyContent: 'flex-end'},
    sheet: {borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet, flexShrink: 1},
    header: {alignItems: 'center', flexDirection: 'row', paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingTop: SPACING.sm},
    title: {flex: 1},
});
