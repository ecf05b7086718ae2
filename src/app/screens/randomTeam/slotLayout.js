import {SPACING} from '#app/theme/metrics.js';

/** The largest slots of which five fit on the screen, by window height. */
const SLOT_SIZES = [
    {minWindowHeight: 780, portraitSize: 56, padding: 10, gap: SPACING.sm, nameVariant: 'title'},
    {minWindowHeight: 660, portraitSize: 44, padding: SPACING.sm, gap: 6, nameVariant: 'title'},
    {minWindowHeight: 0, portraitSize: 36, padding: 4, gap: SPACING.xs, nameVariant: 'number'},
];

/**
 * Two teams stand side by side, so their slots are narrow and have smaller portraits.
 *
 * @returns {{isNarrow: boolean, portraitSize: number, padding: number, gap: number, minHeight: number, nameVariant: string}}
 */
export function getSlotLayout({width, height}, isCompact, teamCount) {
    const {portraitSize, padding, gap, nameVariant} = SLOT_SIZES.find(({minWindowHeight}) => height >= minWindowHeight);
    const minHeight = portraitSize + 2 * (padding + 1);

    if (teamCount === 1) {
        return {isNarrow: false, portraitSize, padding, gap, minHeight, nameVariant};
    }

    return {
        isNarrow: true,
        portraitSize: Math.min(portraitSize, Math.floor(width / 8)),
        padding: Math.min(padding, SPACING.sm),
        gap,
        minHeight,
        nameVariant: isCompact ? 'numberSmall' : 'number',
    };
}
