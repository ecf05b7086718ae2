import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '#app/components/controls/Touchable.js';
import {HeroPortrait} from '#app/components/heroes/HeroPortrait.js';
import {Icon} from '#app/components/Icon.js';
import {Text} from '#app/components/Text.js';
import {ROW_HEIGHT, ROW_PORTRAIT_SIZE, SPACING} from '#app/theme/metrics.js';
import {getAnswerHero} from '#core/quiz/questions.js';
import {describeMissedQuestion} from '#core/quiz/quizLabels.js';

/** Shows the correct answer, and opens that hero. */
export function MissedQuestionRow({mode, missedQuestion, onOpenHero}) {
    const hero = getAnswerHero(missedQuestion.question);
    const {heading, detail} = describeMissedQuestion(mode, missedQuestion);

    return (
        <Touchable aria-label={`${heading}: ${hero.name}. ${detail}`} onPress={() => onOpenHero(hero.id)} style={styles.row} testID="missed-question">
            <HeroPortrait hero={hero} size={ROW_PORTRAIT_SIZE} />
            <View style={styles.text}>
                <Text color="textSecondary" variant="sectionLabel">
                    {heading}
                </Text>
                <Text variant="emphasis">{hero.name}</Text>
                <Text color="negative" variant="caption">
                    {detail}
                </Text>
            </View>
            <Icon color="textSecondary" icon={ChevronRight} size={18} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {alignItems: 'center', flexDirection: 'row', gap: SPACING.md, minHeight: ROW_HEIGHT, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm},
    text: {flex: 1},
});
