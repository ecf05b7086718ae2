import {useCallback, useMemo, useState} from 'react';
import {DeferredContent} from '#app/components/DeferredContent.js';
import {FeedRefreshControl} from '#app/components/feed/FeedRefreshControl.js';
import {EmptyRoster} from '#app/components/heroes/EmptyRoster.js';
import {EMPTY_HERO_FILTER, HeroFilterBar} from '#app/components/heroes/HeroFilterBar.js';
import {HeroGrid} from '#app/components/heroes/HeroGrid.js';
import {HeroTile} from '#app/components/heroes/HeroTile.js';
import {MyHeroesChip} from '#app/components/heroes/MyHeroesChip.js';
import {NoMatchingHeroes} from '#app/components/heroes/NoMatchingHeroes.js';
import {useMyHeroes} from '#app/hooks/useMyHeroes.js';
import {filterHeroes} from '#core/heroes/filterHeroes.js';
import {sortHeroesByName} from '#core/heroes/roster.js';

const MIN_TILE_WIDTH = 74;

/** The searchable, filterable grid of the whole roster. */
export function HeroBrowser({heroes, onSelect, onRefresh}) {
    const [filter, setFilter] = useState(EMPTY_HERO_FILTER);
    const [isMyHeroesOnly, setIsMyHeroesOnly] = useState(false);
    const {heroIds, isLoading} = useMyHeroes(isMyHeroesOnly);
    const visibleHeroes = useMemo(() => filterHeroes(sortHeroesByName(heroes), {...filter, heroIds}), [filter, heroIds, heroes]);
    const renderTile = useCallback((hero, width) => <HeroTile caption={hero.roles[0]} hero={hero} onPress={onSelect} width={width} />, [onSelect]);

    function clearFilters() {
        setFilter(EMPTY_HERO_FILTER);
        setIsMyHeroesOnly(false);
    }

    if (heroes.length === 0) {
        return <EmptyRoster onRefresh={onRefresh} />;
    }

    return (
        <>
            <HeroFilterBar accessory={<MyHeroesChip isSelected={isMyHeroesOnly} onChange={setIsMyHeroesOnly} />} filter={filter} onChange={setFilter} />
            <DeferredContent>
                <HeroGrid
                    filterKey={JSON.stringify([filter, isMyHeroesOnly])}
                    heroes={visibleHeroes}
                    ListEmptyComponent={isLoading ? null : <NoMatchingHeroes myHeroIds={heroIds} onClear={clearFilters} />}
                    maxColumnCount={4}
                    minTileWidth={MIN_TILE_WIDTH}
                    refreshControl={<FeedRefreshControl onRefresh={onRefresh} />}
                    renderTile={renderTile}
                />
            </DeferredContent>
        </>
    );
}
