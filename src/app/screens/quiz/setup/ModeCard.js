import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Radar from 'lucide-react-native/icons/radar';
import Route from 'lucide-react-native/icons/route';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Swords from 'lucide-react-native/icons/swords';
import Trophy from 'lucide-react-native/icons/trophy';
import Type from 'lucide-react-native/icons/type';
import {StyleSheet, View} from 'react-native';
import {Badge} from '#app/components/Badge.js';
import {Touchable} from '#app/components/controls/Touchable.js';
import {Icon} from '#app/components/Icon.js';
import {IconArtwork} from '#app/components/IconArtwork.js';
import {Card} from '#app/components/layout/Card.js';
import {Text} from '#app/components/Text.js';
import {useIsShortWindow} from '#app/hooks/useIsShortWindow.js';
import {OPACITY, SPACING} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {formatQuizScore, MODE_TEXTS} from '#core/quiz/quizLabels.js';

const MODE_ARTWORK = {
    portrait: {icon: ScanFace, color: 'accent'},
    name: {icon: Type, color: 'ally'},
    role: {icon: Swords, color: 'negative'},
    lane: {icon: Route, color: 'positive'},
    attributes: {icon: Radar, color: 'diamond'},
};

export function useArtworkSize() {
    return useIsShortWindow() ? 58 : 88;
}

/** A mode with an `unavailableReason` is disabled and shows that reason. */
export function ModeCard({mode, length, bestScore, unavailableReason, isSelected, onSelect}) {
    const {colors} = useTheme();
    const artworkSize = useArtworkSize();
    const {label, description} = MODE_TEXTS[mode];
    const detail = unavailableReason ?? description;
    const isDisabled = unavailableReason !== null;

    // A disabled Touchable would dim the reason until it is unreadable.
    const Container = isDisabled ? View : Touchable;

    return (
        <Container
            accessible
            accessibilityHint={bestScore > 0 ? `${detail}. Best score: ${bestScore} of ${length}` : detail}
            aria-checked={isSelected}
            aria-disabled={isDisabled}
            aria-label={label}
            onPress={isDisabled ? undefined : onSelect}
            role="radio"
            testID={`quiz-mode-${mode}`}>
            <Card isPadded={false} style={[styles.card, isSelected && {borderColor: colors.accent}]}>
                <IconArtwork
                    iconSize={Math.round(artworkSize * 0.42)}
                    style={[{minHeight: artworkSize, width: artworkSize}, isDisabled && styles.dimmed]}
                    {...MODE_ARTWORK[mode]}
                />
                <View style={styles.content}>
                    <View style={styles.text}>
                        <View style={styles.titleRow}>
                            <Text color={isDisabled ? 'textSecondary' : 'textPrimary'} variant="title">
                                {label}
                            </Text>
                            {bestScore > 0 && <Badge color="accent" icon={Trophy} isTinted label={formatQuizScore(bestScore, length)} />}
                        </View>
                        <Text color="textSecondary" variant="caption">
                            {detail}
                        </Text>
                    </View>
                    {!isDisabled && <Icon color={isSelected ? 'accent' : 'textSecondary'} icon={isSelected ? CircleCheck : Circle} />}
                </View>
            </Card>
        </Container>
    );
}

const styles = StyleSheet.create({
    card: {flexDirection: 'row'},
    dimmed: {opacity: OPACITY.disabled},
    content: {alignItems: 'center', flex: 1, flexDirection: 'row', gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs},
    text: {flex: 1},
    titleRow: {alignItems: 'center', columnGap: SPACING.sm, flexDirection: 'row', flexWrap: 'wrap'},
});
