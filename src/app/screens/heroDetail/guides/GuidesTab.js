import BookOpen from 'lucide-react-native/icons/book-open';
import {FeedContent} from '#app/components/feed/FeedContent.js';
import {ListCard} from '#app/components/layout/ListCard.js';
import {Section} from '#app/components/layout/Section.js';
import {listHeroGuides} from '#core/heroDetail/heroContent.js';
import {CardSkeleton} from '../CardSkeleton.js';
import {EmptyTab} from '../EmptyTab.js';
import {TabContent} from '../TabContent.js';
import {GuideRow} from './GuideRow.js';

export function GuidesTab({hero, feed, onOpenGuide}) {
    function renderGuides({guides}) {
        const heroGuides = listHeroGuides(guides, hero.id);

        if (heroGuides.length === 0) {
            return <EmptyTab feed={feed} icon={BookOpen} message={`Articles and videos for ${hero.name} haven’t been published.`} title="No guides yet" />;
        }

        return (
            <Section label="Articles and videos">
                <ListCard>
                    {heroGuides.map((guide) => (
                        <GuideRow guide={guide} hero={hero} key={guide.id} onPress={onOpenGuide} />
                    ))}
                </ListCard>
            </Section>
        );
    }

    return (
        <TabContent>
            <FeedContent feed={feed} skeleton={<CardSkeleton cardCount={3} height={80} />}>
                {renderGuides}
            </FeedContent>
        </TabContent>
    );
}
