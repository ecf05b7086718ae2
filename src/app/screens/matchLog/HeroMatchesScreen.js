import {useCallback} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '#app/components/controls/Button.js';
import {Screen} from '#app/components/layout/Screen.js';
import {StackHeader} from '#app/components/layout/StackHeader.js';
import {useHeroesById} from '#app/hooks/useHeroesById.js';
import {SCREEN_MARGIN, SPACING} from '#app/theme/metrics.js';
import {MatchLogContent} from './MatchLogContent.js';
import {MatchLogList} from './MatchLogList.js';
import {createMatchRow} from './rowModels.js';
import {SummaryCard} from './SummaryCard.js';
import {useMatches} from './useMatches.js';

export function HeroMatchesScreen({heroId, onBack, onLogMatch, onEditMatch, onOpenHero}) {
    const {matches, status} = useMatches(heroId);
    const heroesById = useHeroesById();
    const hero = heroesById.get(heroId);
    const editRow = useCallback((row) => onEditMatch(row.matches[0].id), [onEditMatch]);

    return (
        <Screen testID="hero-matches-screen">
            <StackHeader onBack={onBack} title={hero?.name ?? matches[0]?.heroName ?? 'Matches'}>
                {hero && <Button isCompact label="View hero" onPress={() => onOpenHero(heroId)} variant="text" />}
            </StackHeader>
            <MatchLogContent matches={matches} onLogMatch={onLogMatch} status={status}>
                <MatchLogList
                    createRow={createMatchRow}
                    header={<SummaryCard hasAverages matches={matches} style={styles.summary} />}
                    heroesById={heroesById}
                    items={matches}
                    onEditRow={editRow}
                    onPressRow={editRow}
                />
            </MatchLogContent>
        </Screen>
    );
}

const styles = StyleSheet.create({
    summary: {marginBottom: SPACING.sm, marginHorizontal: SCREEN_MARGIN},
});
