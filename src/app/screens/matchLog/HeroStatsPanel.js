import Plus from 'lucide-react-native/icons/plus';
import {StyleSheet, View} from 'react-native';
import {Button} from '#app/components/controls/Button.js';
import {ListCard} from '#app/components/layout/ListCard.js';
import {Section} from '#app/components/layout/Section.js';
import {useHeroesById} from '#app/hooks/useHeroesById.js';
import {SPACING} from '#app/theme/metrics.js';
import {MatchLogProblem} from './MatchLogProblem.js';
import {NoMatches} from './NoMatches.js';
import {RowContent} from './RowContent.js';
import {createMatchRow} from './rowModels.js';
import {SummaryCard} from './SummaryCard.js';
import {SummarySkeleton} from './SummarySkeleton.js';
import {useMatches} from './useMatches.js';

const RECENT_MATCH_COUNT = 3;

/** The content of Hero Detail's My Stats tab. It neither scrolls nor has side margins. Both callbacks are called without arguments. */
export function HeroStatsPanel({heroId, onLogMatch, onOpenMatches}) {
    const {matches, status} = useMatches(heroId);
    const heroesById = useHeroesById();

    if (status !== 'ready') {
        return status === 'loading' ? <SummarySkeleton /> : <MatchLogProblem status={status} />;
    }

    if (matches.length === 0) {
        return <NoMatches onLogMatch={onLogMatch} testID="hero-stats-panel" />;
    }

    const recentRows = matches.slice(0, RECENT_MATCH_COUNT).map((match) => createMatchRow(match, heroesById));

    return (
        <View style={styles.panel} testID="hero-stats-panel">
            <SummaryCard hasAverages matches={matches} />
            <Button icon={Plus} label="Log a match" onPress={() => onLogMatch()} />
            <Section label="Recent matches">
                <ListCard>
                    {recentRows.map((row) => (
                        <View accessible aria-label={row.description} key={row.testID} style={styles.row}>
                            <RowContent row={row} />
                        </View>
                    ))}
                    <Button isCompact label="See all matches" onPress={() => onOpenMatches()} variant="text" />
                </ListCard>
            </Section>
        </View>
    );
}

const styles = StyleSheet.create({
    panel: {gap: SPACING.lg},
    row: {paddingHorizontal: SPACING.md},
});
