import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import {StyleSheet} from 'react-native';
import {Button} from '#app/components/controls/Button.js';
import {FeedContent} from '#app/components/feed/FeedContent.js';
import {FeedRefreshControl} from '#app/components/feed/FeedRefreshControl.js';
import {LastUpdatedBanner} from '#app/components/feed/LastUpdatedBanner.js';
import {Divider} from '#app/components/layout/Divider.js';
import {EmptyState} from '#app/components/layout/EmptyState.js';
import {Screen} from '#app/components/layout/Screen.js';
import {ScrollContent} from '#app/components/layout/ScrollContent.js';
import {StackHeader} from '#app/components/layout/StackHeader.js';
import {useFeed} from '#app/hooks/useFeed.js';
import {SPACING} from '#app/theme/metrics.js';
import {HEROES_KEY} from '#core/feed/feedKeys.js';
import {indexHeroesById} from '#core/heroes/roster.js';
import {combineFeeds} from '../heroDetail/combineFeeds.js';
import {HeroNotFound} from '../heroDetail/HeroNotFound.js';
import {useHeroStatistics} from '../heroDetail/useHeroStatistics.js';
import {ComparedHeroes} from './ComparedHeroes.js';
import {CompareSkeleton} from './CompareSkeleton.js';
import {ComparisonSections} from './ComparisonSections.js';

/** `otherHeroId` is undefined until the player has chosen the second hero. */
export function CompareScreen({heroId, otherHeroId, onChooseHero, onSwap, onBack}) {
    const statistics = useHeroStatistics();
    const feed = combineFeeds([useFeed({roster: HEROES_KEY}), statistics.statsFeed, statistics.matrixFeed]);
    const heroById = feed.bodies.roster && indexHeroesById(feed.bodies.roster.heroes);
    const hero = heroById?.get(heroId);
    const otherHero = otherHeroId === heroId ? undefined : heroById?.get(otherHeroId);

    function renderComparison() {
        if (!hero) {
            return <HeroNotFound onBack={onBack} />;
        }

        return (
            <>
                <ComparedHeroes hero={hero} onChooseHero={onChooseHero} otherHero={otherHero} />
                <Divider />
                <ScrollContent
                    contentContainerStyle={styles.content}
                    refreshControl={<FeedRefreshControl onRefresh={feed.refreshAll} />}
                    testID="compare-scroll-view">
                    {otherHero ? (
                        <ComparisonSections heroes={[hero, otherHero]} statistics={statistics} />
                    ) : (
                        <EmptyState
                            actionLabel="Choose a hero"
                            icon={ArrowLeftRight}
                            message={`See another hero’s abilities, rates and attributes beside those of ${hero.name}.`}
                            onAction={onChooseHero}
                            title={otherHeroId === heroId ? 'Pick a different hero' : 'Pick a second hero'}
                        />
                    )}
                </ScrollContent>
            </>
        );
    }

    return (
        <Screen testID="compare-screen">
            <StackHeader onBack={onBack} title="Compare">
                {hero && otherHero && <Button icon={ArrowLeftRight} isCompact label="Swap" onPress={onSwap} variant="text" />}
            </StackHeader>
            <LastUpdatedBanner feed={feed} />
            <FeedContent feed={feed} skeleton={<CompareSkeleton />}>
                {renderComparison}
            </FeedContent>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: {paddingTop: SPACING.lg},
});
