import {StyleSheet, View} from 'react-native';
import {HeroPortrait} from '#app/components/heroes/HeroPortrait.js';
import {Text} from '#app/components/Text.js';
import {useIsCompact} from '#app/hooks/useIsCompact.js';
import {COMPACT_ROW_PORTRAIT_SIZE, ROW_HEIGHT, ROW_PORTRAIT_SIZE, SPACING} from '#app/theme/metrics.js';
import {MAX_COLUMN_FONT_SCALE} from '#app/theme/typography.js';

/** @param {{row: import('./rowModels.js').RowModel}} props */
export function RowContent({row: {hero, details, figures}}) {
    const isCompact = useIsCompact();

    return (
        <View style={styles.row}>
            <HeroPortrait hero={hero} size={isCompact ? COMPACT_ROW_PORTRAIT_SIZE : ROW_PORTRAIT_SIZE} />
            <View style={styles.identity}>
                <Text variant={isCompact ? 'detailEmphasis' : 'emphasis'}>{hero.name}</Text>
                <Text color="textSecondary" variant="caption">
                    {details.join(isCompact ? '\n' : ' · ')}
                </Text>
            </View>
            {figures.map(({value, label, color}) => (
                <View key={label} style={[styles.figure, isCompact && styles.compactFigure]}>
                    <Text color={color} maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE} variant={isCompact ? 'numberSmall' : 'number'}>
                        {value}
                    </Text>
                    <Text color="textSecondary" maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE} variant="caption">
                        {label}
                    </Text>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, minHeight: ROW_HEIGHT, paddingVertical: SPACING.sm},
    identity: {flex: 1, marginLeft: SPACING.xxs},
    figure: {alignItems: 'flex-end', minWidth: 38},
    compactFigure: {marginLeft: SPACING.xxs, minWidth: 28},
});
