import {AdSlot} from '#app/components/AdSlot.js';
import {DeferredContent} from '#app/components/DeferredContent.js';
import {ConnectOnce} from '#app/components/feed/ConnectOnce.js';
import {LastUpdatedBanner} from '#app/components/feed/LastUpdatedBanner.js';
import {Screen} from '#app/components/layout/Screen.js';
import {TabHeader} from '#app/components/layout/TabHeader.js';
import {Text} from '#app/components/Text.js';
import {useFeed} from '#app/hooks/useFeed.js';
import {useRecord, useRecordUpdater} from '#app/hooks/useRecord.js';
import {useRetainedValue} from '#app/hooks/useRetainedValue.js';
import {getMetaKey, getTrendsKey, HEROES_KEY, REGIONS_KEY} from '#core/feed/feedKeys.js';
import {formatCalendarDate} from '#core/format/dates.js';
import {metaFiltersRecord} from '#core/meta/metaFiltersRecord.js';
import {MetaFilters} from './MetaFilters.js';
import {MetaResults} from './MetaResults.js';
import {useRosterRefetch} from './useRosterRefetch.js';

export function MetaScreen({onOpenHero}) {
    const filters = useRecord(metaFiltersRecord).value;
    const updateFilters = useRecordUpdater(metaFiltersRecord);
    const {rank, region} = filters;
    const latestFeed = useFeed({roster: HEROES_KEY, stats: getMetaKey(rank, region)}, {regions: REGIONS_KEY, trends: getTrendsKey(rank, region)});
    const {feed, rowFilters} = useRetainedValue({feed: latestFeed, rowFilters: filters}, latestFeed.isReadingCache);
    const {roster, stats, regions} = feed.bodies;

    useRosterRefetch(roster, stats);

    if (roster === null && feed.status === 'unavailable') {
        return (
            <Screen isTab testID="meta-screen">
                <ConnectOnce feed={feed} />
            </Screen>
        );
    }

    return (
        <Screen isTab testID="meta-screen">
            <TabHeader title="Meta">
                {stats?.length > 0 && (
                    <Text color="textSecondary" variant="caption">
                        Data from {formatCalendarDate(stats[0].dataDate)}
                    </Text>
                )}
            </TabHeader>
            <LastUpdatedBanner feed={feed} />
            <MetaFilters filters={filters} onChange={updateFilters} regions={regions} />
            <DeferredContent>
                <MetaResults feed={feed} filters={rowFilters} onChangeFilters={updateFilters} onOpenHero={onOpenHero} />
            </DeferredContent>
            <AdSlot />
        </Screen>
    );
}
