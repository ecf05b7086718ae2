import {StyleSheet, View} from 'react-native';
import {Touchable} from '#app/components/controls/Touchable.js';
import {IconArtwork} from '#app/components/IconArtwork.js';
import {Card} from '#app/components/layout/Card.js';
import {Text} from '#app/components/Text.js';
import {useIsCompact} from '#app/hooks/useIsCompact.js';
import {SPACING} from '#app/theme/metrics.js';

/** An illustrated menu entry. Several of them share a row equally. */
export function FeatureCard({label, description, icon, color, ...touchableProps}) {
    const artworkHeight = useIsCompact() ? 72 : 128;

    return (
        <Touchable accessibilityHint={description} aria-label={label} style={styles.target} {...touchableProps}>
            <Card isPadded={false} style={styles.card}>
                <IconArtwork color={color} icon={icon} iconSize={Math.round(artworkHeight * 0.42)} style={{height: artworkHeight}} />
                <View style={styles.text}>
                    <Text variant="title">{label}</Text>
                    <Text color="textSecondary" variant="caption">
                        {description}
                    </Text>
                </View>
            </Card>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    target: {flex: 1},
    card: {flexGrow: 1},
    text: {gap: SPACING.xxs, padding: SPACING.md, paddingTop: SPACING.sm},
});
