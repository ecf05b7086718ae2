import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Play from 'lucide-react-native/icons/play';
import {StyleSheet, View} from 'react-native';
import {Caption} from '#app/components/Caption.js';
import {Touchable} from '#app/components/controls/Touchable.js';
import {HeroPortrait} from '#app/components/heroes/HeroPortrait.js';
import {Icon} from '#app/components/Icon.js';
import {Text} from '#app/components/Text.js';
import {tintColor} from '#app/theme/colors.js';
import {RADIUS, SPACING} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {formatGuideDetails} from '#core/guides/guideLabels.js';

const THUMBNAIL_SIZE = 56;

export function GuideRow({guide, hero, onPress}) {
    const {colors} = useTheme();
    const details = formatGuideDetails(guide);

    return (
        <Touchable aria-label={`${guide.title}, ${details}`} onPress={() => onPress(guide.id)} style={styles.row} testID={`guide-row-${guide.id}`}>
            {guide.kind === 'video' ? (
                <View style={styles.thumbnail}>
                    <HeroPortrait hero={hero} size={THUMBNAIL_SIZE} />
                    <View style={[styles.playButton, {backgroundColor: colors.accent}]}>
                        <Icon color="onAccent" icon={Play} isFilled size={12} />
                    </View>
                </View>
            ) : (
                <View style={[styles.thumbnail, {backgroundColor: tintColor(colors.accent)}]}>
                    <Icon color="accent" icon={BookOpen} size={24} />
                </View>
            )}
            <View style={styles.text}>
                <Text variant="emphasis">{guide.title}</Text>
                <Caption>{details}</Caption>
            </View>
            <Icon color="textSecondary" icon={ChevronRight} size={18} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {alignItems: 'center', flexDirection: 'row', gap: SPACING.md, padding: SPACING.md},
    thumbnail: {alignItems: 'center', borderRadius: RADIUS.control, height: THUMBNAIL_SIZE, justifyContent: 'center', width: THUMBNAIL_SIZE},
    playButton: {
        alignItems: 'center',
        borderRadius: RADIUS.full,
        bottom: -SPACING.xs,
        height: 24,
        justifyContent: 'center',
        position: 'absolute',
        right: -SPACING.xs,
        width: 24,
    },
    text: {flex: 1, gap: SPACING.xs},
});
