import ChartColumn from 'lucide-react-native/icons/chart-column';
import {useDeferredValue, useMemo} from 'react';
import {ConnectOnce} from '#app/components/feed/ConnectOnce.js';
import {EmptyFeed} from '#app/components/feed/EmptyFeed.js';
import {NoMatchingHeroes} from '#app/components/heroes/NoMatchingHeroes.js';
import {ListSkeleton} from '#app/components/layout/ListSkeleton.js';
import {getSampleCaption} from '#core/draft/draftLabels.js';
import {isMatrixEmpty} from '#core/draft/pairScores.js';
import {listGeneralPicks, listSuggestions, SIDE_BY_RELATION} from '#core/draft/suggestions.js';
import {formatCount} from '#core/format/numbers.js';
import {GeneralPickRow} from './GeneralPickRow.js';
import {ListHeading} from './ListHeading.js';
import {SuggestionList} from './SuggestionList.js';
import {SuggestionRow} from './SuggestionRow.js';

function formatHeading(relation, heroCount) {
    return relation === 'counter' ? `Against ${formatCount(heroCount, 'enemy', 'enemies')}` : `With ${formatCount(heroCount, 'ally', 'allies')}`;
}

/** The content of the selected tab: suggestions, general picks while the relevant side is empty, or the reason why there are no rows. */
export function SuggestionResults({selectedRelation, feed, filterName, input, region, onAdd, onOpenHero, onClearFilters}) {
    // The tab's underline moves first, and its rows follow.
    const relation = useDeferredValue(selectedRelation);
    const heroCount = input?.teams[SIDE_BY_RELATION[relation]].length;
    const isGeneral = heroCount === 0;
    const rows = useMemo(() => input && (isGeneral ? listGeneralPicks(input) : listSuggestions(input, relation)), [input, isGeneral, relation]);

    if (feed.status === 'unavailable') {
        const message = `Connect to load ${filterName}, or choose another rank or date range.`;

        return <ConnectOnce feed={feed} message={message} title="Not downloaded yet" />;
    }

    if (input === null) {
        return <ListSkeleton rowCount={4} />;
    }

    const {matrix, stats} = input;

    if (isGeneral ? stats.length === 0 : isMatrixEmpty(matrix)) {
        return (
            <EmptyFeed
                feed={feed}
                icon={ChartColumn}
                message={`None are published for ${filterName}. Try another rank or date range.`}
                title={isGeneral ? 'No win rates yet' : 'No matchups yet'}
            />
        );
    }

    if (rows.length === 0) {
        return <NoMatchingHeroes myHeroIds={input.myHeroIds} onClear={onClearFilters} />;
    }

    if (isGeneral) {
        return (
            <>
                <ListHeading caption={`Win rate · ${region}`} label="General picks" />
                <SuggestionList key="general">
                    {rows.map((row) => (
                        <GeneralPickRow key={row.hero.id} onAdd={onAdd} onOpenHero={onOpenHero} row={row} />
                    ))}
                </SuggestionList>
            </>
        );
    }

    return (
        <>
            <ListHeading caption={getSampleCaption(matrix, rows)} label={formatHeading(relation, heroCount)} />
            <SuggestionList key={relation}>
                {rows.map((row) => (
                    <SuggestionRow key={row.hero.id} onAdd={onAdd} onOpenHero={onOpenHero} relation={relation} suggestion={row} />
                ))}
            </SuggestionList>
        </>
    );
}
