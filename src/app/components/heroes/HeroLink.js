import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet} from 'react-native';
import {RADIUS, SPACING, TOUCH_TARGET} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {Touchable} from '../controls/Touchable.js';
import {Icon} from '../Icon.js';
import {Text} from '../Text.js';
import {HeroPortrait} from './HeroPortrait.js';

/** A button with a hero's portrait and name. `onPress` receives the hero's id. */
export function HeroLink({hero, onPress}) {
    const {colors} = useTheme();

    return (
        <Touchable
            aria-label={`View ${hero.name}`}
            onPress={() => onPress(hero.id)}
            style={[styles.link, {backgroundColor: colors.surface, borderColor: colors.border}]}
            testID={`hero-link-${hero.id}`}>
            <HeroPortrait hero={hero} isRound size={34} />
            <Text style={styles.name} variant="control">
                {hero.name}
            </Text>
            <Icon color="textSecondary" icon={ChevronRight} size={16} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    link: {
        alignItems: 'center',
        borderRadius: RADIUS.full,
        borderWidth: 1,
        flexDirection: 'row',
        maxWidth: '100%',
        minHeight: TOUCH_TARGET,
        padding: SPACING.xs,
        paddingRight: SPACING.sm,
    },
    name: {flexShrink: 1, marginLeft: SPACING.sm, marginRight: SPACING.xs},
});
