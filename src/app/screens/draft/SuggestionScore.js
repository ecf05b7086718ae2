import {Text} from '#app/components/Text.js';
import {MAX_SCORE_FONT_SCALE} from '#app/theme/typography.js';
import {getScoreColor} from '#app/theme/valueColors.js';
import {formatSuggestionScore, SUGGESTION_DECIMAL_COUNT} from '#core/draft/draftLabels.js';

export function SuggestionScore({score, variant = 'title'}) {
    return (
        <Text
            color={getScoreColor(score, SUGGESTION_DECIMAL_COUNT)}
            maxFontSizeMultiplier={MAX_SCORE_FONT_SCALE}
            testID="score"
            variant={score === null ? 'caption' : variant}>
            {formatSuggestionScore(score)}
        </Text>
    );
}
