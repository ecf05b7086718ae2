import Plus from 'lucide-react-native/icons/plus';
import {StyleSheet, View} from 'react-native';
import {HeroPortrait} from '#app/components/heroes/HeroPortrait.js';
import {Icon} from '#app/components/Icon.js';
import {tintColor} from '#app/theme/colors.js';
import {SPACING} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {NarrowHeroName} from '../NarrowHeroName.js';

const SIDE_COLORS = {ally: 'ally', enemy: 'enemy', ban: 'textSecondary'};
const MAX_SLOT_SIZE = 64;

/** Returns the side length of a slot that is centred in a column of `columnWidth`. */
export function calculateSlotSize(columnWidth) {
    return Math.min(Math.floor(columnWidth) - SPACING.sm, MAX_SLOT_SIZE);
}

/** The portrait and name of a placed hero, or an empty slot when `hero` is undefined. `isHighlighted` marks the slot that is filled next. */
export function HeroSlot({hero, side, size, isHighlighted = false, isNameHidden = false}) {
    const {colors} = useTheme();
    const color = isHighlighted ? 'accent' : SIDE_COLORS[side];

    if (hero === undefined) {
        const shapeStyle = {borderRadius: Math.round(size * 0.2), height: size, width: size};

        return (
            <View style={[styles.empty, shapeStyle, {backgroundColor: tintColor(colors[color], 0.08), borderColor: tintColor(colors[color], 0.6)}]}>
                <Icon color={color} icon={Plus} />
            </View>
        );
    }

    return (
        <>
            <HeroPortrait borderColor={color} hero={hero} size={size} />
            {!isNameHidden && <NarrowHeroName name={hero.name} style={styles.name} />}
        </>
    );
}

const styles = StyleSheet.create({
    empty: {alignItems: 'center', borderStyle: 'dashed', borderWidth: 1, justifyContent: 'center'},
    name: {alignSelf: 'stretch', marginTop: SPACING.xs, textAlign: 'center'},
});
