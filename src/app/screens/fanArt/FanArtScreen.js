import {AdSlot} from '#app/components/AdSlot.js';
import {FeedContent} from '#app/components/feed/FeedContent.js';
import {LastUpdatedBanner} from '#app/components/feed/LastUpdatedBanner.js';
import {Screen} from '#app/components/layout/Screen.js';
import {StackHeader} from '#app/components/layout/StackHeader.js';
import {useFeed} from '#app/hooks/useFeed.js';
import {FAN_ART_KEY, HEROES_KEY} from '#core/feed/feedKeys.js';
import {FanArtGrid} from './FanArtGrid.js';
import {FanArtSkeleton} from './FanArtSkeleton.js';

export function FanArtScreen({onBack, onOpenPiece}) {
    const feed = useFeed({pieces: FAN_ART_KEY}, {roster: HEROES_KEY});

    return (
        <Screen testID="fan-art-screen">
            <StackHeader onBack={onBack} title="Fan Art" />
            <LastUpdatedBanner feed={feed} />
            <FeedContent feed={feed} skeleton={<FanArtSkeleton />}>
                {() => <FanArtGrid feed={feed} onOpenPiece={onOpenPiece} />}
            </FeedContent>
            {feed.status !== 'unavailable' && <AdSlot />}
        </Screen>
    );
}
