import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '#app/components/controls/Touchable.js';
import {EntranceView} from '#app/components/EntranceView.js';
import {Text} from '#app/components/Text.js';
import {useIsShortWindow} from '#app/hooks/useIsShortWindow.js';
import {RADIUS, SPACING} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {calculateSlotSize, HeroSlot} from '../draft/board/HeroSlot.js';
import {MAX_NAME_HEIGHT} from '../draft/NarrowHeroName.js';

/** One tap on a filled slot removes its hero. The height is fixed, so filling a slot never moves the grid. */
export const PickerSlot = memo(function PickerSlot({hero, side, width, isTarget, onRemove}) {
    const {colors} = useTheme();
    const [initialHeroId] = useState(hero?.id);
    const isNameHidden = useIsShortWindow();
    const size = calculateSlotSize(width);
    const style = [styles.slot, {height: size + SPACING.xs + (isNameHidden ? 0 : MAX_NAME_HEIGHT), width}];
    const content = <HeroSlot hero={hero} isHighlighted={isTarget} isNameHidden={isNameHidden} side={side} size={size} />;

    if (hero === undefined) {
        return <View style={style}>{content}</View>;
    }

    return (
        <Touchable aria-label={`Remove ${hero.name}`} onPress={() => onRemove(hero.id)} style={style}>
            <EntranceView isEnabled={hero.id !== initialHeroId} key={hero.id} style={styles.content}>
                {content}
            </EntranceView>
            <View style={[styles.removeBadge, {backgroundColor: colors.surfaceRaised, borderColor: colors.background, right: (width - size) / 2 - SPACING.xs}]}>
                <Text allowFontScaling={false} variant="captionEmphasis">
                    ×
                </Text>
            </View>
        </Touchable>
    );
});

const styles = StyleSheet.create({
    slot: {alignItems: 'center'},
    content: {alignItems: 'center', alignSelf: 'stretch'},
    removeBadge: {alignItems: 'center', borderRadius: RADIUS.full, borderWidth: 2, position: 'absolute', top: -SPACING.xs, width: 20},
});
