import {Animated, Pressable, StyleSheet, View} from 'react-native';
import {Touchable} from '#app/components/controls/Touchable.js';
import {Icon} from '#app/components/Icon.js';
import {Text} from '#app/components/Text.js';
import {SPACING} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {useSwipeGesture} from './useSwipeGesture.js';

const ACTION_WIDTH = 72;

/** Reveals `actions`, a list of `{name, label, icon, isDestructive}`, when `children` are swiped left. A tap on the open row closes it. */
export function SwipeableRow({rowId, actions, isOpen, onAction, onSwipeStart, onSwipeEnd, children}) {
    const {colors} = useTheme();
    const {panHandlers, translateX, isDisplaced} = useSwipeGesture({rowId, isOpen, openWidth: actions.length * ACTION_WIDTH, onSwipeStart, onSwipeEnd});

    return (
        <View style={styles.container} {...panHandlers}>
            {isDisplaced && (
                <View style={[StyleSheet.absoluteFill, styles.actions]}>
                    {actions.map(({name, label, icon, isDestructive}) => (
                        <Touchable
                            aria-label={label}
                            key={name}
                            onPress={() => onAction(name)}
                            style={[styles.action, {backgroundColor: isDestructive ? colors.negative : colors.surfaceRaised}]}>
                            <Icon color={isDestructive ? 'onAccent' : 'textPrimary'} icon={icon} size={18} />
                            <Text color={isDestructive ? 'onAccent' : 'textPrimary'} variant="captionEmphasis">
                                {label}
                            </Text>
                        </Touchable>
                    ))}
                </View>
            )}
            <Animated.View style={{backgroundColor: colors.background, transform: [{translateX}]}}>
                {children}
                {isDisplaced && <Pressable aria-label="Hide actions" onPress={() => onSwipeEnd(rowId, false)} role="button" style={StyleSheet.absoluteFill} />}
            </Animated.View>
        </View>
    );
}

const styles = StyleSheet.create({
    container: {overflow: 'hidden', userSelect: 'none'},
    actions: {flexDirection: 'row', justifyContent: 'flex-end'},
    action: {alignItems: 'center', gap: SPACING.xs, justifyContent: 'center', width: ACTION_WIDTH},
});
