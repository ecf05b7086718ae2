import {Text} from '#app/components/Text.js';
import {getScoreColor} from '#app/theme/valueColors.js';
import {formatSuggestionScore, SUGGESTION_DECIMAL_COUNT} from '#core/draft/draftLabels.js';

/** The score is already large, and the name beside it needs the width. */
const MAX_SCORE_FONT_SCALE = 1.05;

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
