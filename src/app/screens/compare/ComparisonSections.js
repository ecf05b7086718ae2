import ChartColumn from 'lucide-react-native/icons/chart-column';
import List from 'lucide-react-native/icons/list';
import {Caption} from '#app/components/Caption.js';
import {RadarChart} from '#app/components/charts/RadarChart.js';
import {Card} from '#app/components/layout/Card.js';
import {ListCard} from '#app/components/layout/ListCard.js';
import {Section} from '#app/components/layout/Section.js';
import {getPairScore} from '#core/draft/pairScores.js';
import {MIN_SAMPLE_MATCH_COUNT} from '#core/feed/statistics.js';
import {compareAttributes, compareRates} from '#core/heroDetail/comparison.js';
import {buildMetaRows} from '#core/meta/metaRows.js';
import {MatchupSection} from '../heroDetail/overview/MatchupSection.js';
import {SectionFeedContent} from '../heroDetail/SectionFeedContent.js';
import {RowCardSkeleton} from '../heroDetail/skeletons/RowCardSkeleton.js';
import {ComparisonTable} from './ComparisonTable.js';
import {HERO_COLORS} from './heroColors.js';
import {PairScoreRow} from './PairScoreRow.js';

/** `statistics` is the result of `useHeroStatistics`. */
export function ComparisonSections({heroes, statistics}) {
    const {statsFeed, statsFilterLabel, matrixFeed, matrixFilterLabel} = statistics;
    const [first, second] = heroes;

    function renderPairScores(matrix) {
        return (
            <ListCard>
                <PairScoreRow label={`${first.name} against ${second.name}`} pairScore={getPairScore(matrix, 'counter', first.id, second.id)} />
                <PairScoreRow label={`${second.name} against ${first.name}`} pairScore={getPairScore(matrix, 'counter', second.id, first.id)} />
                <PairScoreRow label={`${first.name} with ${second.name}`} pairScore={getPairScore(matrix, 'synergy', first.id, second.id)} />
            </ListCard>
        );
    }

    function renderRates({stats}) {
        const lowSampleRows = buildMetaRows({heroes, stats}).filter((row) => row.isLowSample);

        return (
            <>
                <ComparisonTable
                    emptyIcon={ChartColumn}
                    emptyMessage={`Neither hero has data for ${statsFilterLabel} yet.`}
                    rows={compareRates(heroes, stats)}
                />
                {lowSampleRows.map(({hero}) => (
                    <Caption key={hero.id}>
                        Low sample: {hero.name} has fewer than {MIN_SAMPLE_MATCH_COUNT} matches.
                    </Caption>
                ))}
            </>
        );
    }

    return (
        <>
            <Section label="Ability scores">
                <Card>
                    <RadarChart series={heroes.map((hero, heroIndex) => ({label: hero.name, scores: hero.scores, color: HERO_COLORS[heroIndex]}))} />
                </Card>
            </Section>
            <MatchupSection feed={matrixFeed} filterLabel={matrixFilterLabel} label="Matchup">
                {renderPairScores}
            </MatchupSection>
            <Section accessory={<Caption>{statsFilterLabel}</Caption>} label="Rates">
                <SectionFeedContent feed={statsFeed} skeleton={<RowCardSkeleton />}>
                    {renderRates}
                </SectionFeedContent>
            </Section>
            <Section label="Attributes">
                <ComparisonTable emptyIcon={List} emptyMessage="No attributes are published for these heroes yet." rows={compareAttributes(heroes)} />
            </Section>
        </>
    );
}
