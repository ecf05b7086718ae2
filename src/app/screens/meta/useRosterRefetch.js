import {useEffect, useRef} from 'react';
import {useStore} from 'react-redux';
import {selectFeedEntry} from '#app/store/feed/feedSlice.js';
import {loadFeed} from '#app/store/feed/feedThunks.js';
import {HEROES_KEY} from '#core/feed/feedKeys.js';
import {listUnknownHeroIds} from '#core/meta/metaRows.js';

/**
 * Refetches the roster when `stats` names a hero that `roster` lacks, until the feed has answered once for that hero.
 * A failed request is repeated only when `roster` or `stats` changes, so it cannot cause a loop.
 */
export function useRosterRefetch(roster, stats) {
    const store = useStore();
    const requestedHeroIdsRef = useRef([]);

    useEffect(() => {
        async function refetchRoster(heroIds) {
            requestedHeroIdsRef.current.push(...heroIds);
            await store.dispatch(loadFeed(HEROES_KEY, {isForced: true}));

            if (selectFeedEntry(store.getState(), HEROES_KEY).hasFailed) {
                requestedHeroIdsRef.current = requestedHeroIdsRef.current.filter((heroId) => !heroIds.includes(heroId));
            }
        }

        if (roster === null || stats === null) {
            return;
        }

        const newHeroIds = listUnknownHeroIds(roster.heroes, stats).filter((heroId) => !requestedHeroIdsRef.current.includes(heroId));

        if (newHeroIds.length > 0) {
            refetchRoster(newHeroIds);
        }
    }, [roster, stats, store]);
}
