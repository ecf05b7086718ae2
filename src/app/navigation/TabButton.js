import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {TAB_ROLE} from '#app/components/controls/TabStrip.js';
import {Touchable} from '#app/components/controls/Touchable.js';
import {Icon} from '#app/components/Icon.js';
import {Text} from '#app/components/Text.js';
import {SPACING, TAB_BAR_HEIGHT} from '#app/theme/metrics.js';

export const TabButton = memo(function TabButton({name, icon, isSelected, onPress}) {
    const color = isSelected ? 'accent' : 'textSecondary';

    return (
        <Touchable
            aria-label={name}
            aria-selected={isSelected}
            onPress={() => onPress(name)}
            role={TAB_ROLE}
            style={styles.button}
            testID={`tab-${name.toLowerCase()}`}>
            <Icon color={color} icon={icon} size={22} />
            <Text allowFontScaling={false} color={color} style={styles.label} variant="captionEmphasis">
                {name}
            </Text>
        </Touchable>
    );
});

const styles = StyleSheet.create({
    button: {alignItems: 'center', flex: 1, gap: SPACING.xxs, height: TAB_BAR_HEIGHT, justifyContent: 'center'},
    label: {fontSize: 11},
});
