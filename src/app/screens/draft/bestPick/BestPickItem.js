import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '#app/components/controls/Touchable.js';
import {HeroPortrait} from '#app/components/heroes/HeroPortrait.js';
import {useIsCompact} from '#app/hooks/useIsCompact.js';
import {SPACING, TOUCH_TARGET} from '#app/theme/metrics.js';
import {formatSuggestionScore} from '#core/draft/draftLabels.js';
import {NarrowHeroName} from '../NarrowHeroName.js';
import {SuggestionScore} from '../SuggestionScore.js';

/** A longer name fits on one line only in the condensed font. */
const MAX_REGULAR_NAME_LENGTH = 10;

export const BestPickItem = memo(function BestPickItem({hero, score, onPress}) {
    const isCompact = useIsCompact();

    return (
        <Touchable
            aria-label={`Best pick: ${hero.name}, ${formatSuggestionScore(score)}`}
            onPress={() => onPress(hero.id)}
            style={styles.item}
            testID={`best-pick-hero-${hero.id}`}>
            <HeroPortrait hero={hero} size={isCompact ? 26 : 34} />
            <View style={styles.text}>
                <NarrowHeroName maxRegularLength={MAX_REGULAR_NAME_LENGTH} name={hero.name} variant="captionEmphasis" />
                <SuggestionScore score={score} variant={isCompact ? 'numberSmall' : 'number'} />
            </View>
        </Touchable>
    );
});

const styles = StyleSheet.create({
    item: {alignItems: 'flex-end', flex: 1, flexDirection: 'row', gap: SPACING.xs + SPACING.xxs, minHeight: TOUCH_TARGET, paddingBottom: 6},
    text: {flex: 1, marginBottom: -SPACING.xxs},
});
