import {Animated, Modal, Pressable, StyleSheet, View} from 'react-native';
import {useEntranceProgress} from '#app/hooks/useEntranceProgress.js';
import {useTheme} from '#app/theme/ThemeProvider.js';

/**
 * Shows `children` over a scrim while it is mounted. A tap on the scrim, Android back and the VoiceOver escape gesture call `onClose`.
 * The Modal itself is not animated, because iOS cannot present one Modal while another is animating out.
 */
export function Overlay({onClose, style, children}) {
    const {colors} = useTheme();
    const progress = useEntranceProgress();

    return (
        <Modal animationType="none" navigationBarTranslucent onRequestClose={onClose} statusBarTranslucent transparent>
            <View onAccessibilityEscape={onClose} style={[styles.fill, style]}>
                <Animated.View aria-hidden style={[StyleSheet.absoluteFill, {backgroundColor: colors.scrim, opacity: progress}]}>
                    <Pressable accessible={false} onPress={onClose} style={styles.fill} tabIndex={-1} />
                </Animated.View>
                {children}
            </View>
        </Modal>
    );
}

const styles = StyleSheet.create({
    fill: {flex: 1},
});
