import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {SPACING} from '#app/theme/metrics.js';
import {Touchable} from '../controls/Touchable.js';
import {Text} from '../Text.js';
import {HeroPortrait} from './HeroPortrait.js';

export const HERO_TILE_GAP = 10;

/** In narrower tiles, the larger font leaves no gap between two long names. */
const MIN_WIDTH_WITH_LARGE_NAME = 80;

/** A cell of HeroGrid. A `disabledReason`, such as "banned", greys the tile out and is read by screen readers. */
export const HeroTile = memo(function HeroTile({hero, width, caption, disabledReason, onPress}) {
    return (
        <Touchable
            aria-label={[hero.name, caption, disabledReason].filter(Boolean).join(', ')}
            disabled={Boolean(disabledReason)}
            onPress={() => onPress(hero.id)}
            style={[styles.tile, {width}]}
            testID={`hero-tile-${hero.id}`}>
            <HeroPortrait hero={hero} size={width - HERO_TILE_GAP} />
            <Text style={styles.name} variant={caption && width >= MIN_WIDTH_WITH_LARGE_NAME ? 'detailEmphasis' : 'captionEmphasis'}>
                {hero.name}
            </Text>
            {caption ? (
                <Text color="textSecondary" variant="caption">
                    {caption}
                </Text>
            ) : null}
        </Touchable>
    );
});

const styles = StyleSheet.create({
    tile: {alignItems: 'center', paddingBottom: SPACING.md},
    name: {alignSelf: 'stretch', marginTop: SPACING.xs, textAlign: 'center'},
});
