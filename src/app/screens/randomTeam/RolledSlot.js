import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '#app/components/controls/Touchable.js';
import {EntranceView} from '#app/components/EntranceView.js';
import {HeroPortrait} from '#app/components/heroes/HeroPortrait.js';
import {Icon} from '#app/components/Icon.js';
import {Card} from '#app/components/layout/Card.js';
import {Text} from '#app/components/Text.js';
import {SPACING} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {MAX_COLUMN_FONT_SCALE, MAX_FONT_SCALE} from '#app/theme/typography.js';
import {formatRoles} from '#core/format/labels.js';

const ENTRANCE_STAGGER_MS = 40;

/** The portrait opens the hero, and the rest of the card toggles the lock. Without a `lane`, the caption shows the hero's role. */
export const RolledSlot = memo(function RolledSlot({hero, isLocked, teamIndex, slotIndex, lane, conflict, layout, onToggleLock, onOpenHero, testID}) {
    const {colors} = useTheme();
    const {isNarrow, portraitSize, padding, minHeight, captionStyle, nameStyle} = layout;
    const caption = lane ?? (isNarrow ? hero.roles[0] : formatRoles(hero));
    const lockIcon = <Icon color={isLocked ? 'accent' : 'textSecondary'} icon={isLocked ? Lock : LockOpen} size={isNarrow ? 13 : 20} />;

    return (
        <Card isPadded={false} style={[styles.card, {minHeight}, isLocked && {borderColor: colors.accent}]} testID={testID}>
            <Touchable aria-label={`View ${hero.name}`} onPress={() => onOpenHero(hero.id)} style={[styles.portrait, {padding}]}>
                <EntranceView delayMs={slotIndex * ENTRANCE_STAGGER_MS} key={hero.id}>
                    <HeroPortrait hero={hero} size={portraitSize} />
                </EntranceView>
            </Touchable>
            <Touchable
                aria-checked={isLocked}
                aria-label={[`Lock ${hero.name}`, caption, conflict].filter(Boolean).join(', ')}
                onPress={() => onToggleLock(teamIndex, slotIndex)}
                role="checkbox"
                style={[styles.lockTarget, isNarrow && styles.narrowLockTarget]}>
                <View style={styles.text}>
                    <View style={styles.captionRow}>
                        <Text
                            color={conflict ? 'negative' : 'textSecondary'}
                            maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
                            numberOfLines={1}
                            style={[styles.text, captionStyle]}>
                            {conflict ?? caption}
                        </Text>
                        {isNarrow && lockIcon}
                    </View>
                    <Text maxFontSizeMultiplier={isNarrow ? MAX_COLUMN_FONT_SCALE : MAX_FONT_SCALE} style={nameStyle} testID="random-hero-name">
                        {hero.name}
                    </Text>
                </View>
                {!isNarrow && lockIcon}
            </Touchable>
        </Card>
    );
});

const styles = StyleSheet.create({
    card: {flexDirection: 'row'},
    portrait: {justifyContent: 'center'},
    lockTarget: {alignItems: 'center', flex: 1, flexDirection: 'row', gap: SPACING.sm, padding: SPACING.xxs, paddingRight: SPACING.lg},
    narrowLockTarget: {paddingRight: SPACING.sm, paddingVertical: 0},
    captionRow: {alignItems: 'center', flexDirection: 'row'},
    text: {flex: 1},
});
