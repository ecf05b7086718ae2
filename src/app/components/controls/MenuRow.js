import {StyleSheet, View} from 'react-native';
import {SPACING} from '#app/theme/metrics.js';
import {Icon} from '../Icon.js';
import {Text} from '../Text.js';
import {Touchable} from './Touchable.js';

/** A pressable row of a menu or sheet. `color` overrides the colour of both the icon and the label. */
export function MenuRow({label, description, icon, color, accessory, ...touchableProps}) {
    return (
        <Touchable style={styles.row} {...touchableProps}>
            {icon && <Icon color={color ?? 'accent'} icon={icon} />}
            <View style={styles.text}>
                <Text color={color} variant="emphasis">
                    {label}
                </Text>
                {description ? (
                    <Text color="textSecondary" variant="caption">
                        {description}
                    </Text>
                ) : null}
            </View>
            {accessory}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {alignItems: 'center', flexDirection: 'row', gap: SPACING.md, minHeight: 48, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
    text: {flex: 1},
});
