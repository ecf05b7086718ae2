import {useEffect, useRef} from 'react';
import {useDispatch} from 'react-redux';
import {loadFeed} from '#app/store/feed/feedThunks.js';
import {HEROES_KEY} from '#core/feed/feedKeys.js';
import {listUnknownHeroIds} from '#core/meta/metaRows.js';

/** Refetches the roster when `stats` names a hero that `roster` lacks, at most once for each such hero. */
export function useRosterRefetch(roster, stats) {
    const dispatch = useDispatch();
    const handledHeroIdsRef = useRef([]);

    useEffect(() => {
        if (roster === null || stats === null) {
            return;
        }

        const newHeroIds = listUnknownHeroIds(roster.heroes, stats).filter((heroId) => !handledHeroIdsRef.current.includes(heroId));

        if (newHeroIds.length > 0) {
            handledHeroIdsRef.current.push(...newHeroIds);
            dispatch(loadFeed(HEROES_KEY, {isForced: true}));
        }
    }, [dispatch, roster, stats]);
}
