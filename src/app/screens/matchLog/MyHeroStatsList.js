import {useCallback, useDeferredValue, useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {TabStrip} from '#app/components/controls/TabStrip.js';
import {Divider} from '#app/components/layout/Divider.js';
import {useHeroesById} from '#app/hooks/useHeroesById.js';
import {SCREEN_MARGIN} from '#app/theme/metrics.js';
import {listHeroStatistics} from '#core/matches/matchStatistics.js';
import {MatchLogList} from './MatchLogList.js';
import {createHeroRow, createMatchRow} from './rowModels.js';
import {SummaryCard} from './SummaryCard.js';

const TAB_OPTIONS = [
    {value: 'heroes', label: 'Heroes'},
    {value: 'matches', label: 'Matches'},
];

/** The summary of `matches`, above their list by hero or by match. */
export function MyHeroStatsList({matches, onEditMatch, onOpenHeroMatches}) {
    const [tab, setTab] = useState('heroes');
    const listTab = useDeferredValue(tab);
    const heroesById = useHeroesById();
    const heroStatistics = useMemo(() => listHeroStatistics(matches, heroesById), [heroesById, matches]);
    const openHeroMatches = useCallback((row) => onOpenHeroMatches(row.hero.id), [onOpenHeroMatches]);
    const editRow = useCallback((row) => (row.matches.length === 1 ? onEditMatch(row.matches[0].id) : openHeroMatches(row)), [onEditMatch, openHeroMatches]);
    const listPropsByTab = {
        heroes: {items: heroStatistics, createRow: createHeroRow, onPressRow: openHeroMatches},
        matches: {items: matches, createRow: createMatchRow, onPressRow: editRow},
    };
    const header = (
        <>
            <SummaryCard matches={matches} style={styles.summary} />
            <TabStrip onChange={setTab} options={TAB_OPTIONS} value={tab} />
            <Divider />
        </>
    );

    return <MatchLogList header={header} heroesById={heroesById} listKey={listTab} onEditRow={editRow} {...listPropsByTab[listTab]} />;
}

const styles = StyleSheet.create({
    summary: {marginHorizontal: SCREEN_MARGIN},
});
