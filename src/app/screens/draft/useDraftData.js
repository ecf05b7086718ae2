import {useMemo} from 'react';
import {useFeed} from '#app/hooks/useFeed.js';
import {useMyHeroes} from '#app/hooks/useMyHeroes.js';
import {useRecord} from '#app/hooks/useRecord.js';
import {useRetainedValue} from '#app/hooks/useRetainedValue.js';
import {formatRankAndPeriod} from '#core/draft/draftLabels.js';
import {resolveTeams} from '#core/draft/lineup.js';
import {GLOBAL_REGION} from '#core/feed/enums.js';
import {getMatrixKey, getMetaKey, HEROES_KEY} from '#core/feed/feedKeys.js';
import {metaFiltersRecord} from '#core/meta/metaFiltersRecord.js';

const NO_HEROES = [];

/**
 * Loads the resources of a draft. Statistics are those of the Meta tab's region, or Global when that region's are empty or unavailable.
 * While a new rank or period is read from disk, it returns the previous one. `filterName` names the one that it returns.
 */
function useDraftFeed({rank, periodDays}) {
    const metaRegion = useRecord(metaFiltersRecord).value.region;
    const regionalKeys = {regionalStats: getMetaKey(rank, metaRegion)};
    const regionalFeed = useFeed(regionalKeys);
    const region = regionalFeed.status === 'loading' || regionalFeed.bodies.regionalStats?.length > 0 ? metaRegion : GLOBAL_REGION;
    const feed = useFeed({roster: HEROES_KEY, matrix: getMatrixKey(rank, periodDays), stats: getMetaKey(rank, region)}, regionalKeys);

    return useRetainedValue({feed, region, filterName: formatRankAndPeriod({rank, periodDays})}, feed.isReadingCache);
}

/**
 * Combines the value of the draft record with the feed. `heroes` and `teams` need only the roster, and are empty without it.
 * `input` is the DraftInput of the rankings, or null until all of it has loaded.
 */
export function useDraftData(draft) {
    const {lineup, lane, isMyHeroesOnly} = draft;
    const {feed, region, filterName} = useDraftFeed(draft);
    const {heroIds: myHeroIds, isLoading: areMyHeroesLoading} = useMyHeroes(isMyHeroesOnly);
    const {roster, matrix, stats} = feed.bodies;
    const heroes = roster?.heroes ?? NO_HEROES;
    const isReady = feed.status === 'ready' && !areMyHeroesLoading;
    const teams = useMemo(() => resolveTeams(lineup, heroes), [heroes, lineup]);
    const input = useMemo(() => (isReady ? {heroes, matrix, stats, teams, lane, myHeroIds} : null), [heroes, isReady, lane, matrix, myHeroIds, stats, teams]);

    return {feed, region, filterName, heroes, teams, input};
}
