import {Statistic} from '#app/components/Statistic.js';
import {getScoreColor} from '#app/theme/valueColors.js';
import {SUGGESTION_DECIMAL_COUNT} from '#core/draft/draftLabels.js';
import {formatScore} from '#core/format/numbers.js';

export function ScoreStatistic({label, score}) {
    return <Statistic color={getScoreColor(score, SUGGESTION_DECIMAL_COUNT)} label={label} value={formatScore(score, SUGGESTION_DECIMAL_COUNT)} />;
}
