import Newspaper from 'lucide-react-native/icons/newspaper';
import {FeedContent} from '#app/components/feed/FeedContent.js';
import {LastUpdatedBanner} from '#app/components/feed/LastUpdatedBanner.js';
import {ArticleSkeleton} from '#app/components/layout/ArticleSkeleton.js';
import {EmptyState} from '#app/components/layout/EmptyState.js';
import {Screen} from '#app/components/layout/Screen.js';
import {StackHeader} from '#app/components/layout/StackHeader.js';
import {useFeed} from '#app/hooks/useFeed.js';
import {HEROES_KEY, NEWS_KEY} from '#core/feed/feedKeys.js';
import {listRelatedHeroes} from '#core/news/newsLists.js';
import {PostContent} from './PostContent.js';

export function NewsDetailScreen({postId, onBack, onOpenHero}) {
    const feed = useFeed({posts: NEWS_KEY}, {roster: HEROES_KEY});

    function renderPost({posts, roster}) {
        const post = posts.find(({id}) => id === postId);

        if (!post) {
            return <EmptyState actionLabel="Go back" icon={Newspaper} message="This post is no longer published." onAction={onBack} title="Post not found" />;
        }

        return <PostContent heroes={listRelatedHeroes(roster, post)} onOpenHero={onOpenHero} post={post} />;
    }

    return (
        <Screen testID="news-detail-screen">
            <StackHeader onBack={onBack} title="News" />
            <LastUpdatedBanner feed={feed} />
            <FeedContent feed={feed} skeleton={<ArticleSkeleton />}>
                {renderPost}
            </FeedContent>
        </Screen>
    );
}
