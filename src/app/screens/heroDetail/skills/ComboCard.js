import {StyleSheet, View} from 'react-native';
import {Card} from '#app/components/layout/Card.js';
import {Text} from '#app/components/Text.js';
import {RADIUS, SPACING} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {MAX_COLUMN_FONT_SCALE} from '#app/theme/typography.js';

export function ComboCard({combo}) {
    const {colors} = useTheme();

    return (
        <Card style={styles.card}>
            <Text role="heading" variant="emphasis">
                {combo.title}
            </Text>
            {combo.steps.map((step, stepIndex) => (
                <View accessible key={stepIndex} style={styles.step} testID="combo-step">
                    <View style={[styles.number, {backgroundColor: colors.accent}]}>
                        <Text color="onAccent" maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE} variant="numberSmall">
                            {stepIndex + 1}
                        </Text>
                    </View>
                    <Text style={styles.stepText} variant="paragraph">
                        {step}
                    </Text>
                </View>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {gap: SPACING.md},
    step: {alignItems: 'flex-start', flexDirection: 'row', gap: SPACING.md},
    number: {alignItems: 'center', borderRadius: RADIUS.full, justifyContent: 'center', minHeight: 24, minWidth: 24},
    stepText: {flex: 1},
});
