import {DeferredContent} from '#app/components/DeferredContent.js';
import {FeedContent} from '#app/components/feed/FeedContent.js';
import {LastUpdatedBanner} from '#app/components/feed/LastUpdatedBanner.js';
import {HeroGridSkeleton} from '#app/components/heroes/HeroGridSkeleton.js';
import {Screen} from '#app/components/layout/Screen.js';
import {StackHeader} from '#app/components/layout/StackHeader.js';
import {useFeed} from '#app/hooks/useFeed.js';
import {HEROES_KEY} from '#core/feed/feedKeys.js';
import {HeroBrowser} from './HeroBrowser.js';

/** Chooses one hero for another screen. */
export function HeroSelectScreen({onSelect, onClose}) {
    const feed = useFeed({roster: HEROES_KEY});

    return (
        <Screen testID="hero-select-screen">
            <StackHeader onClose={onClose} title="Choose a hero" />
            <LastUpdatedBanner feed={feed} />
            <DeferredContent placeholder={null}>
                <FeedContent feed={feed} skeleton={<HeroGridSkeleton />}>
                    {({roster}) => <HeroBrowser heroes={roster.heroes} onRefresh={feed.refreshAll} onSelect={onSelect} />}
                </FeedContent>
            </DeferredContent>
        </Screen>
    );
}
