import CirclePlus from 'lucide-react-native/icons/circle-plus';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '#app/components/controls/Touchable.js';
import {HeroPortrait} from '#app/components/heroes/HeroPortrait.js';
import {Icon} from '#app/components/Icon.js';
import {Text} from '#app/components/Text.js';
import {useIsCompact} from '#app/hooks/useIsCompact.js';
import {SPACING, TOUCH_TARGET} from '#app/theme/metrics.js';
import {MAX_COLUMN_FONT_SCALE} from '#app/theme/typography.js';
import {SIDE_LABELS} from '#core/draft/draftLabels.js';
import {SIDE_CAPACITIES} from '#core/draft/lineup.js';

/** The whole row is one control, because ten touch targets do not fit side by side. */
export function BanRow({bans, onPress}) {
    const portraitSize = useIsCompact() ? 20 : 24;
    const banNames = bans.map((hero) => hero.name).join(', ');

    return (
        <Touchable aria-label={`${SIDE_LABELS.ban}: ${banNames || 'none'}`} onPress={onPress} style={styles.row} testID="draft-bans">
            <Text color="textSecondary" maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE} variant="sectionLabel">
                {SIDE_LABELS.ban}
            </Text>
            <View style={styles.portraits}>
                {bans.map((hero) => (
                    <HeroPortrait hero={hero} isRound key={hero.id} size={portraitSize} />
                ))}
                {bans.length < SIDE_CAPACITIES.ban && <Icon color="textSecondary" icon={CirclePlus} />}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, minHeight: TOUCH_TARGET, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs},
    portraits: {alignItems: 'center', flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xxs, opacity: 0.8},
});
