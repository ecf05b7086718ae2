import {StyleSheet, View} from 'react-native';
import {HeroLink} from '#app/components/heroes/HeroLink.js';
import {Text} from '#app/components/Text.js';
import {SCREEN_MARGIN, SPACING, TOUCH_TARGET} from '#app/theme/metrics.js';
import {formatCalendarDate} from '#core/format/dates.js';

export function FanArtCredit({piece, hero, onOpenHero}) {
    return (
        <View style={styles.credit} testID="fan-art-credit">
            <View style={styles.artist}>
                <Text selectable variant="emphasis">
                    {piece.artistHandle}
                </Text>
                <Text color="textSecondary" variant="caption">
                    Added {formatCalendarDate(piece.addedAt)}
                </Text>
            </View>
            {hero && <HeroLink hero={hero} onPress={onOpenHero} />}
        </View>
    );
}

const styles = StyleSheet.create({
    credit: {
        alignItems: 'center',
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: SPACING.sm,
        justifyContent: 'space-between',
        paddingHorizontal: SCREEN_MARGIN,
        paddingVertical: SPACING.md,
    },
    artist: {gap: SPACING.xxs, justifyContent: 'center', maxWidth: '100%', minHeight: TOUCH_TARGET},
});
