import {StyleSheet, View} from 'react-native';
import {HeroPortrait} from '#app/components/heroes/HeroPortrait.js';
import {useIsCompact} from '#app/hooks/useIsCompact.js';
import {useIsShortWindow} from '#app/hooks/useIsShortWindow.js';
import {SPACING} from '#app/theme/metrics.js';
import {getOptionStatus} from '#core/quiz/quizRound.js';
import {OptionButton} from './OptionButton.js';
import {OptionLabel} from './OptionLabel.js';

/** The options as names, in four rows or, to leave room for the ability chart, in two columns. */
export function NameOptions({mode, question, response, onAnswer}) {
    const isCompact = useIsCompact();
    const minHeight = useIsShortWindow() ? 48 : 56;
    const isGrid = mode === 'attributes';
    const hasPortraits = isGrid ? !isCompact : mode !== 'portrait';

    return (
        <View style={[styles.options, isGrid && styles.grid]}>
            {question.options.map((hero, optionIndex) => {
                const status = getOptionStatus(question, response, optionIndex);

                return (
                    <OptionButton
                        key={optionIndex}
                        label={hero.name}
                        onAnswer={onAnswer}
                        optionIndex={optionIndex}
                        status={status}
                        style={[styles.option, {minHeight}, isGrid && styles.gridOption, hasPortraits && styles.optionWithPortrait]}>
                        {hasPortraits && <HeroPortrait hero={hero} key={hero.id} size={minHeight - 2 * SPACING.sm} />}
                        <OptionLabel isNarrow={isGrid} name={hero.name} status={status} />
                    </OptionButton>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    options: {gap: SPACING.sm},
    grid: {flexDirection: 'row', flexWrap: 'wrap'},
    option: {alignItems: 'center', flexDirection: 'row', gap: SPACING.md, paddingLeft: SPACING.lg, paddingRight: SPACING.md},
    optionWithPortrait: {paddingLeft: SPACING.sm},
    gridOption: {flexBasis: '40%', flexGrow: 1, gap: 6, minHeight: 56, paddingLeft: SPACING.md, paddingRight: SPACING.sm},
});
