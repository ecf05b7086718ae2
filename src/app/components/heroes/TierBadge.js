import {StyleSheet, View} from 'react-native';
import {tintColor} from '#app/theme/colors.js';
import {RADIUS} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {FONTS} from '#app/theme/typography.js';
import {Text} from '../Text.js';

const TIER_COLORS = {S: 'accent', A: 'ally', B: 'textPrimary', C: 'textSecondary', D: 'negative'};

export function TierBadge({tier}) {
    const {colors} = useTheme();
    const color = TIER_COLORS[tier];

    return (
        <View style={[styles.badge, {backgroundColor: tintColor(colors[color])}]}>
            <Text aria-label={`Tier ${tier}`} color={color} style={styles.letter}>
                {tier}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {alignItems: 'center', borderRadius: RADIUS.badge, minWidth: 18},
    letter: {fontFamily: FONTS.condensedBold, fontSize: 14, lineHeight: 18},
});
