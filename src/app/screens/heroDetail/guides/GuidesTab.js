import BookOpen from 'lucide-react-native/icons/book-open';
import {EmptyFeed} from '#app/components/feed/EmptyFeed.js';
import {ListCard} from '#app/components/layout/ListCard.js';
import {MessageCard} from '#app/components/layout/MessageCard.js';
import {Section} from '#app/components/layout/Section.js';
import {NewsRow} from '#app/screens/news/NewsRow.js';
import {listHeroGuides, listHeroNews} from '#core/heroDetail/heroContent.js';
import {RowCardSkeleton} from '../skeletons/RowCardSkeleton.js';
import {TabFeedContent} from '../TabFeedContent.js';
import {GuideRow} from './GuideRow.js';

/** `posts` is null until the news has loaded. */
export function GuidesTab({hero, feed, posts, onOpenGuide, onOpenPost}) {
    function renderGuides({guides}) {
        const heroGuides = listHeroGuides(guides, hero.id);
        const heroPosts = listHeroNews(posts ?? [], hero.id);
        const emptyMessage = `Articles and videos for ${hero.name} haven’t been published.`;

        if (heroGuides.length === 0 && heroPosts.length === 0) {
            return <EmptyFeed feed={feed} icon={BookOpen} message={emptyMessage} title="No guides yet" />;
        }

        return (
            <>
                <Section label="Articles and videos">
                    {heroGuides.length === 0 ? (
                        <MessageCard icon={BookOpen} message={emptyMessage} />
                    ) : (
                        <ListCard>
                            {heroGuides.map((guide) => (
                                <GuideRow guide={guide} hero={hero} key={guide.id} onPress={onOpenGuide} />
                            ))}
                        </ListCard>
                    )}
                </Section>
                {heroPosts.length > 0 && (
                    <Section label="Related news">
                        <ListCard>
                            {heroPosts.map((post) => (
                                <NewsRow key={post.id} onPress={onOpenPost} post={post} />
                            ))}
                        </ListCard>
                    </Section>
                )}
            </>
        );
    }

    return (
        <TabFeedContent feed={feed} skeleton={<RowCardSkeleton imageSize={56} />}>
            {renderGuides}
        </TabFeedContent>
    );
}
