import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {MenuRow} from '#app/components/controls/MenuRow.js';
import {Touchable} from '#app/components/controls/Touchable.js';
import {Icon} from '#app/components/Icon.js';
import {Card} from '#app/components/layout/Card.js';
import {Text} from '#app/components/Text.js';
import {tintColor} from '#app/theme/colors.js';
import {SPACING, TOUCH_TARGET} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {isSideFull} from '#core/draft/lineup.js';
import {BestPickPanel} from './BestPickPanel.js';

export const BestPickCard = memo(function BestPickCard({input, onOpenAnalysis, ...panelProps}) {
    const {colors} = useTheme();
    const borderStyle = {borderColor: tintColor(colors.accent, 0.55)};

    if (input !== null && isSideFull(input.teams, 'ally')) {
        return (
            <Card isPadded={false} style={borderStyle} testID="best-pick-card">
                <MenuRow
                    accessory={<Icon color="accent" icon={ChevronRight} />}
                    description="See every matchup in Analysis"
                    icon={CircleCheck}
                    label="Your team is complete"
                    onPress={onOpenAnalysis}
                />
            </Card>
        );
    }

    const analysisButton = (
        <Touchable aria-label="Analysis" onPress={onOpenAnalysis} style={styles.button}>
            <Text color="accent" variant="detailEmphasis">
                Analysis
            </Text>
            <Icon color="accent" icon={ChevronRight} size={14} />
        </Touchable>
    );

    return (
        <Card isPadded={false} style={[styles.card, borderStyle]} testID="best-pick-card">
            <BestPickPanel accessory={analysisButton} input={input} {...panelProps} />
        </Card>
    );
});

const styles = StyleSheet.create({
    card: {paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs},
    // The negative margin lets the touch target extend beyond the header row.
    button: {alignItems: 'center', flexDirection: 'row', gap: SPACING.xxs, marginVertical: -SPACING.xs, minHeight: TOUCH_TARGET},
});
