import {StyleSheet, View} from 'react-native';
import {Badge} from '#app/components/Badge.js';
import {Touchable} from '#app/components/controls/Touchable.js';
import {HeroPortrait} from '#app/components/heroes/HeroPortrait.js';
import {Text} from '#app/components/Text.js';
import {useIsCompact} from '#app/hooks/useIsCompact.js';
import {COMPACT_ROW_PORTRAIT_SIZE, ROW_HEIGHT, ROW_PORTRAIT_SIZE, SPACING} from '#app/theme/metrics.js';
import {PlacementButton} from './PlacementButton.js';

/**
 * A hero that can be added to `side`. `figure` is the element that shows its score or rate, and `description` is that
 * figure for screen readers. `tags` are badge labels, and `children` appear under the name.
 */
export function CandidateRow({hero, side = 'ally', figure, description, tags = [], onAdd, onOpenHero, children}) {
    const isCompact = useIsCompact();

    return (
        <View style={styles.row}>
            <Touchable aria-label={[hero.name, ...hero.lanes, ...tags, description].join(', ')} onPress={() => onOpenHero(hero.id)} style={styles.summary}>
                <HeroPortrait hero={hero} size={isCompact ? COMPACT_ROW_PORTRAIT_SIZE : ROW_PORTRAIT_SIZE} />
                <View style={styles.text}>
                    <View style={styles.headline}>
                        <View style={styles.identity}>
                            <Text style={styles.label} variant={isCompact ? 'detailEmphasis' : 'emphasis'}>
                                {hero.name}
                            </Text>
                            <Text color="textSecondary" style={styles.label} variant="caption">
                                {hero.lanes.join(' / ')}
                            </Text>
                            {tags.map((tag) => (
                                <Badge color="accent" isTinted key={tag} label={tag} style={styles.tag} />
                            ))}
                        </View>
                        {figure}
                    </View>
                    {children}
                </View>
            </Touchable>
            <PlacementButton hero={hero} onPress={onAdd} side={side} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: {alignItems: 'center', flexDirection: 'row', gap: SPACING.sm},
    summary: {alignItems: 'center', flex: 1, flexDirection: 'row', gap: SPACING.sm, minHeight: ROW_HEIGHT, paddingVertical: SPACING.sm},
    text: {flex: 1, gap: SPACING.xxs},
    headline: {alignItems: 'center', flexDirection: 'row', gap: SPACING.xs},
    identity: {alignItems: 'center', columnGap: SPACING.xs, flex: 1, flexDirection: 'row', flexWrap: 'wrap'},
    label: {flexShrink: 1},
    tag: {paddingHorizontal: SPACING.xs, paddingVertical: 0},
});
