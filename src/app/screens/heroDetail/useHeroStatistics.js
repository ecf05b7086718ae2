import {useFeed} from '#app/hooks/useFeed.js';
import {useRecord} from '#app/hooks/useRecord.js';
import {formatRankAndPeriod} from '#core/draft/draftLabels.js';
import {draftRecord} from '#core/draft/draftRecord.js';
import {getMatrixKey, getMetaKey} from '#core/feed/feedKeys.js';
import {formatRankAndRegion} from '#core/format/labels.js';
import {metaFiltersRecord} from '#core/meta/metaFiltersRecord.js';

/** Loads the rates for the Meta tab's rank and region, and the matchups for that rank and the draft's period. The labels name these filters. */
export function useHeroStatistics() {
    const {rank, region} = useRecord(metaFiltersRecord).value;
    const {periodDays} = useRecord(draftRecord).value;

    return {
        rank,
        region,
        statsFeed: useFeed({stats: getMetaKey(rank, region)}),
        statsFilterLabel: formatRankAndRegion({rank, region}),
        matrixFeed: useFeed({matrix: getMatrixKey(rank, periodDays)}),
        matrixFilterLabel: formatRankAndPeriod({rank, periodDays}),
    };
}
