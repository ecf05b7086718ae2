import {Text} from '#app/components/Text.js';
import {getScoreColor} from '#app/theme/valueColors.js';
import {formatSuggestionScore, SUGGESTION_DECIMAL_COUNT} from '#core/draft/draftLabels.js';

export function SuggestionScore({score, variant = 'title'}) {
    return (
        <Text color={getScoreColor(score, SUGGESTION_DECIMAL_COUNT)} testID="score" variant={score === null ? 'caption' : variant}>
            {formatSuggestionScore(score)}
        </Text>
    );
}
