import {useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import {MIN_REGULAR_WIDTH} from '#app/hooks/useIsCompact.js';
import {SPACING} from '#app/theme/metrics.js';
import {MAX_COLUMN_FONT_SCALE, TEXT_STYLES} from '#app/theme/typography.js';

const BORDER_WIDTH = 1;
const MIN_TEXT_MARGIN = 1;

/** The number of characters of a name that fit on one line of a narrow slot, at a font scale of 1. */
const MAX_LINE_LENGTH = 15;

/** The largest slots of which five fit on the screen, by window height. */
const SLOT_SIZES = [
    {minWindowHeight: 780, portraitSize: 56, padding: 10, gap: SPACING.sm, nameStyle: TEXT_STYLES.title},
    {minWindowHeight: 660, portraitSize: 44, padding: SPACING.sm, gap: 6, nameStyle: TEXT_STYLES.title},
    {minWindowHeight: 0, portraitSize: 36, padding: 4, gap: SPACING.xs, nameStyle: TEXT_STYLES.number},
];

/** The text of a narrow slot. Its lines are tight, so that a name on two lines needs little height. */
const NARROW_TEXT_STYLES = {
    regular: {captionStyle: TEXT_STYLES.caption, nameStyle: {...TEXT_STYLES.number, lineHeight: 21}},
    small: {captionStyle: {...TEXT_STYLES.caption, fontSize: 11, lineHeight: 13}, nameStyle: {...TEXT_STYLES.numberSmall, fontSize: 14, lineHeight: 15}},
};

export function getSlotSize(windowHeight) {
    return SLOT_SIZES.find(({minWindowHeight}) => windowHeight >= minWindowHeight);
}

function calculateSlotLayout({width, height, fontScale}, teamCount, hasLongName) {
    const {portraitSize, padding, gap, nameStyle} = getSlotSize(height);
    const minHeight = portraitSize + 2 * (padding + BORDER_WIDTH);

    if (teamCount === 1) {
        return {isNarrow: false, portraitSize, padding, gap, minHeight, captionStyle: TEXT_STYLES.sectionLabel, nameStyle};
    }

    const textStyles = width < MIN_REGULAR_WIDTH ? NARROW_TEXT_STYLES.small : NARROW_TEXT_STYLES.regular;
    const textHeight = (textStyles.captionStyle.lineHeight + 2 * textStyles.nameStyle.lineHeight) * Math.min(fontScale, MAX_COLUMN_FONT_SCALE);
    const textMargin = hasLongName ? SPACING.xs : MIN_TEXT_MARGIN;

    return {
        isNarrow: true,
        portraitSize: Math.min(portraitSize, Math.floor(width / 8)),
        padding: Math.min(padding, SPACING.sm),
        gap,
        minHeight: Math.max(minHeight, Math.ceil(textHeight) + 2 * (textMargin + BORDER_WIDTH)),
        ...textStyles,
    };
}

/**
 * Two teams stand side by side, so their slots are narrow. Each narrow slot has room for a name on two lines, which keeps the columns aligned.
 * The margin around that text widens only when a name in `heroes`, the roster, is long enough to wrap, because five taller slots do not fit on a small phone.
 *
 * @returns {{isNarrow: boolean, portraitSize: number, padding: number, gap: number, minHeight: number, captionStyle: object, nameStyle: object}}
 */
export function useSlotLayout(teamCount, heroes) {
    const dimensions = useWindowDimensions();
    const maxNameLength = MAX_LINE_LENGTH / Math.min(dimensions.fontScale, MAX_COLUMN_FONT_SCALE);
    const hasLongName = heroes.some((hero) => hero.name.length > maxNameLength);

    return useMemo(() => calculateSlotLayout(dimensions, teamCount, hasLongName), [dimensions, hasLongName, teamCount]);
}
