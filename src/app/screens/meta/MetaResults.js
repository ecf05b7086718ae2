import ChartColumn from 'lucide-react-native/icons/chart-column';
import {useMemo} from 'react';
import {ConnectOnce} from '#app/components/feed/ConnectOnce.js';
import {EmptyFeed} from '#app/components/feed/EmptyFeed.js';
import {NoMatchingHeroes} from '#app/components/heroes/NoMatchingHeroes.js';
import {ListSkeleton} from '#app/components/layout/ListSkeleton.js';
import {useMyHeroes} from '#app/hooks/useMyHeroes.js';
import {formatRankAndRegion} from '#core/format/labels.js';
import {filterHeroes} from '#core/heroes/filterHeroes.js';
import {buildMetaRows, sortMetaRows} from '#core/meta/metaRows.js';
import {MetaTable} from './MetaTable.js';

/** The list area of Meta: the table, or the reason why it has no rows. */
export function MetaResults({feed, filters, onChangeFilters, onOpenHero}) {
    const {roster, stats, trends} = feed.bodies;
    const {lane, sortKey, isMyHeroesOnly} = filters;
    const {heroIds, isLoading: areMyHeroesLoading} = useMyHeroes(isMyHeroesOnly);
    const unsortedRows = useMemo(
        () => (roster && stats ? buildMetaRows({heroes: filterHeroes(roster.heroes, {lane, heroIds}), stats, trends}) : []),
        [heroIds, lane, roster, stats, trends],
    );
    const rows = useMemo(() => sortMetaRows(unsortedRows, sortKey), [sortKey, unsortedRows]);

    function renderEmptyState() {
        const filterName = formatRankAndRegion(filters);

        if (feed.status === 'loading' || areMyHeroesLoading) {
            return <ListSkeleton />;
        }

        if (feed.status === 'unavailable') {
            return <ConnectOnce feed={feed} message={`Connect to load ${filterName}, or choose another rank or region.`} title="Not downloaded yet" />;
        }

        if (stats.length > 0 && (lane !== null || isMyHeroesOnly)) {
            return <NoMatchingHeroes myHeroIds={heroIds} onClear={() => onChangeFilters({lane: null, isMyHeroesOnly: false})} />;
        }

        return (
            <EmptyFeed
                feed={feed}
                icon={ChartColumn}
                message={`Nothing is published for ${filterName}. Try another rank or region.`}
                title="No data for this rank and region yet"
            />
        );
    }

    return <MetaTable emptyState={renderEmptyState()} filters={filters} onOpenHero={onOpenHero} onRefresh={feed.refreshAll} rows={rows} stats={stats} />;
}
