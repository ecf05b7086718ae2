import {Caption} from '#app/components/Caption.js';
import {DeferredContent} from '#app/components/DeferredContent.js';
import {Section} from '#app/components/layout/Section.js';
import {SectionFeedContent} from '../SectionFeedContent.js';
import {TrendSkeleton} from '../skeletons/TrendSkeleton.js';
import {HeroProfile} from './HeroProfile.js';
import {MatchupLists} from './MatchupLists.js';
import {MatchupSection} from './MatchupSection.js';
import {RateHistoryCard} from './RateHistoryCard.js';

/** `statistics` is the result of `useHeroStatistics`. */
export function OverviewTab({hero, heroes, statistics, trendsFeed, onOpenHero}) {
    const {statsFilterLabel, matrixFeed, matrixFilterLabel} = statistics;

    return (
        <>
            <HeroProfile hero={hero} />
            <DeferredContent placeholder={null}>
                <Section accessory={<Caption>{statsFilterLabel}</Caption>} label="Trend" testID="trend-section">
                    <SectionFeedContent feed={trendsFeed} skeleton={<TrendSkeleton />}>
                        {({trends}) => <RateHistoryCard hero={hero} trends={trends} />}
                    </SectionFeedContent>
                </Section>
                <MatchupSection feed={matrixFeed} filterLabel={matrixFilterLabel} label="Matchups">
                    {(matrix) => <MatchupLists filterLabel={matrixFilterLabel} hero={hero} heroes={heroes} matrix={matrix} onOpenHero={onOpenHero} />}
                </MatchupSection>
            </DeferredContent>
        </>
    );
}
