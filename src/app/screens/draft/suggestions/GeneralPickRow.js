import {memo} from 'react';
import {Text} from '#app/components/Text.js';
import {getWinRateColor} from '#app/theme/valueColors.js';
import {formatRate} from '#core/format/numbers.js';
import {CandidateRow} from './CandidateRow.js';
import {LANE_TAKEN_TAG, SuggestionFrame} from './SuggestionFrame.js';

export const GeneralPickRow = memo(function GeneralPickRow({row, onAdd, onOpenHero}) {
    const {hero, stat, isLowSample, isLaneTaken} = row;
    const winRate = (
        <Text color={isLowSample ? 'textSecondary' : getWinRateColor(stat.winRate)} variant="title">
            {formatRate(stat.winRate)}
        </Text>
    );

    return (
        <SuggestionFrame heroId={hero.id}>
            <CandidateRow
                description={`win rate ${stat.winRate === null ? 'unknown' : formatRate(stat.winRate)}`}
                figure={winRate}
                hero={hero}
                onAdd={onAdd}
                onOpenHero={onOpenHero}
                tags={[isLowSample && 'low sample', isLaneTaken && LANE_TAKEN_TAG].filter(Boolean)}
            />
        </SuggestionFrame>
    );
});
