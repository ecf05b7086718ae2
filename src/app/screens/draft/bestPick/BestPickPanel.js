import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {SkeletonBlock} from '#app/components/layout/SkeletonBlock.js';
import {Text} from '#app/components/Text.js';
import {SPACING, TOUCH_TARGET} from '#app/theme/metrics.js';
import {listBestPicks} from '#core/draft/bestPicks.js';
import {isMatrixEmpty} from '#core/draft/pairScores.js';
import {BestPickItem} from './BestPickItem.js';
import {BestPickSheet} from './BestPickSheet.js';
import {describeMissingPicks} from './bestPickText.js';

const VISIBLE_PICK_COUNT = 3;

function formatTitle(input) {
    return ['Best pick', input?.lane, input && isMatrixEmpty(input.matrix) && 'win rate only'].filter(Boolean).join(' · ');
}

/** The three best picks, on Draft and in the picker's footer. `input` is null until the feed has loaded. */
export function BestPickPanel({input, feedStatus, accessory, addLabel, onAdd, onOpenHero}) {
    const bestPicks = useMemo(() => (input === null ? [] : listBestPicks(input)), [input]);
    const [selectedHeroId, setSelectedHeroId] = useState(null);
    const selectedPick = bestPicks.find((bestPick) => bestPick.hero.id === selectedHeroId);

    function renderPicks() {
        if (input === null && feedStatus !== 'unavailable') {
            return (
                <View style={[styles.fill, styles.centered]}>
                    <SkeletonBlock height={32} />
                </View>
            );
        }

        const message = input === null ? 'Connect to load this rank and date range.' : describeMissingPicks(bestPicks, input.teams, 'ally');

        if (message !== null) {
            return (
                <Text color="textSecondary" style={[styles.fill, styles.centered]} variant="detail">
                    {message}
                </Text>
            );
        }

        // With the position as the key, a new ranking updates three mounted items.
        return bestPicks
            .slice(0, VISIBLE_PICK_COUNT)
            .map(({hero, score}, pickIndex) => <BestPickItem hero={hero} key={pickIndex} onPress={setSelectedHeroId} score={score} />);
    }

    return (
        <>
            <View style={styles.header}>
                <Text color="accent" role="heading" style={styles.fill} variant="sectionLabel">
                    {formatTitle(input)}
                </Text>
                {accessory}
            </View>
            <View aria-live="polite" style={styles.picks}>
                {renderPicks()}
            </View>
            {selectedPick && (
                <BestPickSheet
                    addLabel={addLabel}
                    bestPick={selectedPick}
                    input={input}
                    onAdd={onAdd}
                    onClose={() => setSelectedHeroId(null)}
                    onOpenHero={onOpenHero}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    header: {alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, zIndex: 1},
    fill: {flex: 1},
    centered: {alignSelf: 'center'},
    // A name on two lines grows upward, so the scores stay level.
    picks: {alignItems: 'flex-end', flexDirection: 'row', gap: SPACING.xs, minHeight: TOUCH_TARGET + SPACING.xs},
});
