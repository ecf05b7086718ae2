import BookX from 'lucide-react-native/icons/book-x';
import {FeedContent} from '#app/components/feed/FeedContent.js';
import {LastUpdatedBanner} from '#app/components/feed/LastUpdatedBanner.js';
import {HeroPortrait} from '#app/components/heroes/HeroPortrait.js';
import {ArticleSkeleton} from '#app/components/layout/ArticleSkeleton.js';
import {EmptyState} from '#app/components/layout/EmptyState.js';
import {Screen} from '#app/components/layout/Screen.js';
import {StackHeader} from '#app/components/layout/StackHeader.js';
import {useFeed} from '#app/hooks/useFeed.js';
import {GUIDES_KEY, HEROES_KEY} from '#core/feed/feedKeys.js';
import {indexHeroesById} from '#core/heroes/roster.js';
import {ArticleView} from './ArticleView.js';
import {VideoView} from './VideoView.js';

export function GuideViewerScreen({guideId, isFocused, onBack}) {
    const feed = useFeed({guides: GUIDES_KEY}, {roster: HEROES_KEY});
    const {guides, roster} = feed.bodies;
    const guide = guides?.find(({id}) => id === guideId);
    const hero = guide && roster && indexHeroesById(roster.heroes).get(guide.heroId);

    function renderGuide() {
        if (!guide) {
            return <EmptyState actionLabel="Go back" icon={BookX} message="This guide is no longer published." onAction={onBack} title="Guide not found" />;
        }

        return guide.kind === 'video' ? (
            <VideoView guide={guide} isFocused={isFocused} key={guide.videoId} onRefresh={feed.refreshAll} />
        ) : (
            <ArticleView guide={guide} />
        );
    }

    return (
        <Screen testID="guide-viewer-screen">
            <StackHeader onBack={onBack} title={hero ? `${hero.name} guide` : 'Guide'}>
                {hero && <HeroPortrait hero={hero} size={32} />}
            </StackHeader>
            <LastUpdatedBanner feed={feed} />
            <FeedContent feed={feed} skeleton={<ArticleSkeleton />}>
                {renderGuide}
            </FeedContent>
        </Screen>
    );
}
