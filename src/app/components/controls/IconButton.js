import {StyleSheet} from 'react-native';
import {TOUCH_TARGET} from '#app/theme/metrics.js';
import {Icon} from '../Icon.js';
import {Touchable} from './Touchable.js';

export function IconButton({icon, label, color, size = 24, isFilled, style, ...touchableProps}) {
    return (
        <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
            <Icon color={color} icon={icon} isFilled={isFilled} size={size} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {alignItems: 'center', height: TOUCH_TARGET, justifyContent: 'center', width: TOUCH_TARGET},
});
