import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {FeedImage} from '#app/components/feed/FeedImage.js';
import {OPACITY, SCREEN_MARGIN, SPACING} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {getOptionStatus} from '#core/quiz/quizRound.js';
import {OptionButton} from './OptionButton.js';
import {OptionLabel} from './OptionLabel.js';

const MAX_HEIGHT_FRACTION = 0.52;

/** The options as a square of four portraits. Their names appear only once the question has a response. */
export function PortraitOptions({question, response, onAnswer}) {
    const {colors} = useTheme();
    const {width, height} = useWindowDimensions();
    const gridSize = Math.min(width - 2 * SCREEN_MARGIN, height * MAX_HEIGHT_FRACTION);
    const size = Math.floor((gridSize - SPACING.sm) / 2);

    function renderOption(hero, optionIndex) {
        const status = getOptionStatus(question, response, optionIndex);

        return (
            <OptionButton
                key={optionIndex}
                label={status === 'open' ? `Portrait ${optionIndex + 1}` : hero.name}
                onAnswer={onAnswer}
                optionIndex={optionIndex}
                status={status}
                style={[styles.option, {height: size, width: size}]}>
                <FeedImage
                    key={hero.id}
                    path={hero.portraitUrl}
                    placeholderSize={size / 2}
                    style={[styles.portrait, status === 'unselected' && styles.dimmed]}
                    testID="quiz-portrait"
                />
                {status !== 'open' && (
                    <View style={[styles.caption, {backgroundColor: colors.surface}]}>
                        <OptionLabel isNarrow name={hero.name} status={status} />
                    </View>
                )}
            </OptionButton>
        );
    }

    return <View style={[styles.grid, {width: gridSize}]}>{question.options.map(renderOption)}</View>;
}

const styles = StyleSheet.create({
    grid: {alignSelf: 'center', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: SPACING.sm},
    option: {borderWidth: 2, overflow: 'hidden'},
    portrait: {height: '100%', width: '100%'},
    dimmed: {opacity: OPACITY.disabled},
    caption: {
        alignItems: 'center',
        bottom: 0,
        flexDirection: 'row',
        left: 0,
        paddingHorizontal: SPACING.sm,
        paddingVertical: SPACING.xs,
        position: 'absolute',
        right: 0,
    },
});
