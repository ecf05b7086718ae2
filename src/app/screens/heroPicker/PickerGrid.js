import {memo, useCallback, useDeferredValue, useMemo, useState} from 'react';
import {Chip} from '#app/components/controls/Chip.js';
import {FeedRefreshControl} from '#app/components/feed/FeedRefreshControl.js';
import {EmptyRoster} from '#app/components/heroes/EmptyRoster.js';
import {EMPTY_HERO_FILTER, HeroFilterBar} from '#app/components/heroes/HeroFilterBar.js';
import {HeroGrid} from '#app/components/heroes/HeroGrid.js';
import {NoMatchingHeroes} from '#app/components/heroes/NoMatchingHeroes.js';
import {useIsShortWindow} from '#app/hooks/useIsShortWindow.js';
import {useRecordUpdater} from '#app/hooks/useRecord.js';
import {draftRecord} from '#core/draft/draftRecord.js';
import {sortHeroesByRate} from '#core/draft/pickerOrder.js';
import {filterHeroes} from '#core/heroes/filterHeroes.js';
import {sortHeroesByName} from '#core/heroes/roster.js';
import {useDoubleTapGuard} from '../draft/useDoubleTapGuard.js';
import {PickerTile} from './PickerTile.js';

const MIN_TILE_WIDTH = 67;

/** The search field, filters and tiles. The order uses `initialStats` only, so statistics that arrive later never move a tile between taps. */
export const PickerGrid = memo(function PickerGrid({heroes, initialStats, rateKey, isAlphabetical, isKeyboardVisible, onSelect, onRefresh}) {
    const [stats] = useState(initialStats ?? []);
    const [filter, setFilter] = useState(EMPTY_HERO_FILTER);
    const gridFilter = useDeferredValue(filter);
    const updateDraft = useRecordUpdater(draftRecord);
    const isShortWindow = useIsShortWindow();
    const sortedHeroes = useMemo(
        () => (isAlphabetical ? sortHeroesByName(heroes) : sortHeroesByRate(heroes, stats, rateKey)),
        [heroes, isAlphabetical, rateKey, stats],
    );
    const visibleHeroes = useMemo(() => filterHeroes(sortedHeroes, gridFilter), [gridFilter, sortedHeroes]);

    const selectHero = useCallback(
        (heroId) => {
            onSelect(heroId);
            // An empty field is ready for the next name.
            setFilter((currentFilter) => (currentFilter.query === '' ? currentFilter : {...currentFilter, query: ''}));
        },
        [onSelect],
    );
    // Tiles move only when a pick clears the query, so other picks can follow each other at any speed.
    const pressTile = useDoubleTapGuard(selectHero, gridFilter.query !== '');
    const renderTile = useCallback((hero, width) => <PickerTile hero={hero} onPress={pressTile} width={width} />, [pressTile]);

    if (heroes.length === 0) {
        return <EmptyRoster onRefresh={onRefresh} />;
    }

    const orderChip = <Chip isSelected={isAlphabetical} label="A–Z" onPress={() => updateDraft({isPickerAlphabetical: !isAlphabetical})} role="checkbox" />;
    const filterBar = <HeroFilterBar accessory={orderChip} areChipsHidden={isKeyboardVisible} filter={filter} onChange={setFilter} />;

    // In a short window the filters scroll away with the tiles.
    return (
        <>
            {!isShortWindow && filterBar}
            <HeroGrid
                filterKey={JSON.stringify([gridFilter, rateKey, isAlphabetical])}
                heroes={visibleHeroes}
                ListEmptyComponent={<NoMatchingHeroes onClear={() => setFilter(EMPTY_HERO_FILTER)} />}
                ListHeaderComponent={isShortWindow ? filterBar : null}
                maxColumnCount={5}
                minTileWidth={MIN_TILE_WIDTH}
                refreshControl={<FeedRefreshControl onRefresh={onRefresh} />}
                renderTile={renderTile}
                testID="picker-grid"
            />
        </>
    );
});
