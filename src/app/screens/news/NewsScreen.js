import {AdSlot} from '#app/components/AdSlot.js';
import {DeferredContent} from '#app/components/DeferredContent.js';
import {ConnectOnce} from '#app/components/feed/ConnectOnce.js';
import {LastUpdatedBanner} from '#app/components/feed/LastUpdatedBanner.js';
import {Screen} from '#app/components/layout/Screen.js';
import {TabHeader} from '#app/components/layout/TabHeader.js';
import {useFeed} from '#app/hooks/useFeed.js';
import {NEWS_KEY} from '#core/feed/feedKeys.js';
import {NewsBrowser} from './NewsBrowser.js';

export function NewsScreen({onOpenPost}) {
    const feed = useFeed({posts: NEWS_KEY});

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
            <DeferredContent placeholder={null}>
                <NewsBrowser feed={feed} onOpenPost={onOpenPost} />
                <AdSlot />
            </DeferredContent>
        </Screen>
    );
}
