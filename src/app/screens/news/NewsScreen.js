import {useState} from 'react';
import {AdSlot} from '#app/components/AdSlot.js';
import {ChipGroup} from '#app/components/controls/ChipGroup.js';
import {createOptions} from '#app/components/controls/options.js';
import {DeferredContent} from '#app/components/DeferredContent.js';
import {ConnectOnce} from '#app/components/feed/ConnectOnce.js';
import {LastUpdatedBanner} from '#app/components/feed/LastUpdatedBanner.js';
import {Screen} from '#app/components/layout/Screen.js';
import {TabHeader} from '#app/components/layout/TabHeader.js';
import {useFeed} from '#app/hooks/useFeed.js';
import {NEWS_CATEGORIES} from '#core/feed/enums.js';
import {NEWS_KEY} from '#core/feed/feedKeys.js';
import {CATEGORY_LABELS} from '#core/news/newsLabels.js';
import {EmptyNews} from './EmptyNews.js';
import {NewsList} from './NewsList.js';
import {NewsSkeleton} from './NewsSkeleton.js';

const CATEGORY_OPTIONS = [{value: null, label: 'All'}, ...createOptions(NEWS_CATEGORIES, (category) => CATEGORY_LABELS[category])];

export function NewsScreen({onOpenPost}) {
    const feed = useFeed({posts: NEWS_KEY});
    const [category, setCategory] = useState(null);

    if (feed.status === 'unavailable') {
        return (
            <Screen isTab testID="news-screen">
                <ConnectOnce feed={feed} />
            </Screen>
        );
    }

    return (
        <Screen isTab testID="news-screen">
            <TabHeader title="News" />
            <LastUpdatedBanner feed={feed} />
            <ChipGroup label="Category" onChange={setCategory} options={CATEGORY_OPTIONS} value={category} />
            {feed.status === 'loading' ? (
                <NewsSkeleton />
            ) : (
                <DeferredContent>
                    <NewsList
                        category={category}
                        emptyState={<EmptyNews category={category} feed={feed} onShowAll={() => setCategory(null)} />}
                        onOpenPost={onOpenPost}
                        onRefresh={feed.refreshAll}
                        posts={feed.bodies.posts}
                    />
                </DeferredContent>
            )}
            <AdSlot />
        </Screen>
    );
}
