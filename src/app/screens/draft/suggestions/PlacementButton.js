import {StyleSheet} from 'react-native';
import {Touchable} from '#app/components/controls/Touchable.js';
import {Text} from '#app/components/Text.js';
import {RADIUS, SPACING, TOUCH_TARGET} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {MAX_COLUMN_FONT_SCALE} from '#app/theme/typography.js';

const APPEARANCE_BY_SIDE = {ally: {label: 'Add to allies', color: 'ally'}, ban: {label: 'Ban', color: 'enemy'}};

export function PlacementButton({hero, side, onPress}) {
    const {tintStyles} = useTheme();
    const {label, color} = APPEARANCE_BY_SIDE[side];

    return (
        <Touchable aria-label={`${label}: ${hero.name}`} onPress={() => onPress(hero)} style={[styles.button, tintStyles[color]]}>
            <Text color={color} maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE} style={styles.label} variant="captionEmphasis">
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {borderRadius: RADIUS.control, justifyContent: 'center', minHeight: TOUCH_TARGET, padding: SPACING.xxs, width: 58},
    label: {textAlign: 'center'},
});
