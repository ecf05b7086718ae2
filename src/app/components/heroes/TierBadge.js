import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {RADIUS} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {FONTS} from '#app/theme/typography.js';
import {Text} from '../Text.js';

const TIER_COLORS = {S: 'accent', A: 'ally', B: 'textPrimary', C: 'textSecondary', D: 'negative'};

export const TierBadge = memo(function TierBadge({tier}) {
    const {tintStyles} = useTheme();
    const color = TIER_COLORS[tier];

    return (
        <Text aria-label={`Tier ${tier}`} color={color} style={[styles.badge, tintStyles[color]]}>
            {tier}
        </Text>
    );
});

const styles = StyleSheet.create({
    badge: {borderRadius: RADIUS.badge, fontFamily: FONTS.condensedBold, fontSize: 14, lineHeight: 18, minWidth: 18, overflow: 'hidden', textAlign: 'center'},
});
