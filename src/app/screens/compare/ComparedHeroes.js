import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {StyleSheet, View} from 'react-native';
import {Caption} from '#app/components/Caption.js';
import {Touchable} from '#app/components/controls/Touchable.js';
import {HeroPortrait} from '#app/components/heroes/HeroPortrait.js';
import {Icon} from '#app/components/Icon.js';
import {Text} from '#app/components/Text.js';
import {useIsCompact} from '#app/hooks/useIsCompact.js';
import {SCREEN_MARGIN, SPACING, TOUCH_TARGET} from '#app/theme/metrics.js';
import {useMaxNameFontScale} from '../heroDetail/useMaxNameFontScale.js';
import {HERO_COLORS} from './heroColors.js';

export function getPortraitSize(isCompact) {
    return isCompact ? TOUCH_TARGET : 52;
}

/** The two heroes, fixed above the columns of their figures. Pressing the second one replaces it. */
export function ComparedHeroes({hero, otherHero, onChooseHero}) {
    const isCompact = useIsCompact();
    const maxNameFontScale = useMaxNameFontScale();
    const portraitSize = getPortraitSize(isCompact);
    const nameVariant = isCompact ? 'numberSmall' : 'number';
    const [color, otherColor] = HERO_COLORS;

    return (
        <View style={styles.row}>
            <View accessible style={styles.hero} testID="compare-first-hero">
                <HeroPortrait borderColor={color} hero={hero} size={portraitSize} />
                <View style={styles.text}>
                    <Text color={color} maxFontSizeMultiplier={maxNameFontScale} variant={nameVariant}>
                        {hero.name}
                    </Text>
                    <Caption>{hero.roles[0]}</Caption>
                </View>
            </View>
            <Touchable aria-label={`Second hero: ${otherHero?.name ?? 'none'}`} onPress={onChooseHero} style={styles.hero}>
                <View style={[styles.text, styles.otherText]}>
                    <Text color={otherColor} maxFontSizeMultiplier={maxNameFontScale} style={styles.otherName} variant={nameVariant}>
                        {otherHero?.name ?? 'Second hero'}
                    </Text>
                    <View style={styles.action}>
                        <Caption>{otherHero ? 'Change' : 'Choose'}</Caption>
                        <Icon color="textSecondary" icon={ChevronDown} size={14} />
                    </View>
                </View>
                <HeroPortrait borderColor={otherColor} hero={otherHero} size={portraitSize} />
            </Touchable>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: SPACING.sm, paddingBottom: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs},
    hero: {alignItems: 'center', flex: 1, flexDirection: 'row', gap: SPACING.sm},
    text: {flex: 1},
    otherText: {alignItems: 'flex-end'},
    otherName: {textAlign: 'right'},
    action: {alignItems: 'center', flexDirection: 'row', gap: SPACING.xxs},
});
