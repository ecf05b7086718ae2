import {StyleSheet, Text, View} from 'react-native';
import {FONTS} from '#app/theme/typography.js';

const HUE_COUNT = 360;

/** Hashes `heroId` to a hue, so that a hero has the same colour everywhere. */
function calculateHue(heroId) {
    return [...heroId].reduce((hue, character) => (hue * 31 + character.codePointAt(0)) % HUE_COUNT, 0);
}

/** Returns the initials of the first and last word of `name`, or the first two characters of a single word. */
function getMonogram(name) {
    const words = name.split(/[\s.-]+/).filter(Boolean);
    const characters = words.length > 1 ? [words[0], words.at(-1)].map((word) => [...word][0].toUpperCase()) : [...name];

    return characters.slice(0, 2).join('');
}

/** Identifies a hero that has no portrait. */
export function HeroMonogram({hero, size, style}) {
    const hue = calculateHue(hero.id);

    return (
        <View aria-hidden style={[styles.tile, {backgroundColor: `hsl(${hue}, 45%, 26%)`}, style]}>
            <Text allowFontScaling={false} style={[styles.letters, {color: `hsl(${hue}, 85%, 86%)`, fontSize: Math.max(size * 0.44, 10)}]}>
                {getMonogram(hero.name)}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    tile: {alignItems: 'center', justifyContent: 'center'},
    letters: {fontFamily: FONTS.condensedBold, includeFontPadding: false},
});
