import {Pressable, StyleSheet} from 'react-native';
import {OPACITY} from '#app/theme/metrics.js';

/** The base of every control: a Pressable with the role `button` and the shared pressed and disabled styles. */
export function Touchable({style, disabled, ...pressableProps}) {
    return (
        <Pressable
            disabled={disabled}
            role="button"
            style={({pressed}) => [style, pressed && styles.pressed, disabled && styles.disabled]}
            {...pressableProps}
        />
    );
}

const styles = StyleSheet.create({
    pressed: {opacity: OPACITY.pressed},
    disabled: {opacity: OPACITY.disabled},
});
