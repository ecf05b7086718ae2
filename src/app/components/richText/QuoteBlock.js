import {StyleSheet, View} from 'react-native';
import {SPACING} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';

export function QuoteBlock({block, renderBlocks, textVariant}) {
    const {colors} = useTheme();

    return <View style={[styles.quote, {backgroundColor: colors.surface, borderLeftColor: colors.accent}]}>{renderBlocks(block.blocks, textVariant)}</View>;
}

const styles = StyleSheet.create({
    quote: {borderLeftWidth: 3, gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm},
});
