import {AdSlot} from '#app/components/AdSlot.js';
import {DeferredContent} from '#app/components/DeferredContent.js';
import {FeedContent} from '#app/components/feed/FeedContent.js';
import {LastUpdatedBanner} from '#app/components/feed/LastUpdatedBanner.js';
import {HeroGridSkeleton} from '#app/components/heroes/HeroGridSkeleton.js';
import {Screen} from '#app/components/layout/Screen.js';
import {TabHeader} from '#app/components/layout/TabHeader.js';
import {Text} from '#app/components/Text.js';
import {useFeed} from '#app/hooks/useFeed.js';
import {HEROES_KEY} from '#core/feed/feedKeys.js';
import {formatCount} from '#core/format/numbers.js';
import {HeroBrowser} from './HeroBrowser.js';

export function HeroesScreen({onOpenHero}) {
    const feed = useFeed({roster: HEROES_KEY});

    return (
        <Screen isTab testID="heroes-screen">
            <TabHeader title="Heroes">
                {feed.status === 'ready' && (
                    <Text color="textSecondary" variant="caption">
                        {formatCount(feed.bodies.roster.heroes.length, 'hero', 'heroes')}
                    </Text>
                )}
            </TabHeader>
            <LastUpdatedBanner feed={feed} />
            <DeferredContent placeholder={null}>
                <FeedContent feed={feed} skeleton={<HeroGridSkeleton />}>
                    {({roster}) => (
                        <>
                            <HeroBrowser heroes={roster.heroes} onRefresh={feed.refreshAll} onSelect={onOpenHero} />
                            <AdSlot />
                        </>
                    )}
                </FeedContent>
            </DeferredContent>
        </Screen>
    );
}
