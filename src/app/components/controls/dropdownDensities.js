import {SPACING} from '#app/theme/metrics.js';
import {TEXT_STYLES} from '#app/theme/typography.js';
import {calculateSum} from '#core/collections.js';

export const DROPDOWN_BORDER_WIDTH = 1;

/** The sizes of a Dropdown in points, widest first. An `iconSize` of 0 hides the icon. `characterWidth` is the average for `labelStyle`. */
const DENSITIES = [
    {padding: SPACING.sm, gap: 5, iconSize: 16, chevronSize: 16, labelStyle: TEXT_STYLES.control, characterWidth: 7.2},
    {padding: SPACING.sm, gap: SPACING.xxs, iconSize: 0, chevronSize: 14, labelStyle: TEXT_STYLES.detailEmphasis, characterWidth: 7},
    {padding: 6, gap: SPACING.xxs, iconSize: 0, chevronSize: 12, labelStyle: {...TEXT_STYLES.numberSmall, fontSize: 15}, characterWidth: 6},
];

function estimateWidth({icon, options, value}, {padding, gap, iconSize, chevronSize, characterWidth}, fontScale) {
    const {label} = options.find((option) => option.value === value);
    const iconWidth = icon && iconSize > 0 ? iconSize + gap : 0;

    return 2 * (DROPDOWN_BORDER_WIDTH + padding) + iconWidth + label.length * characterWidth * fontScale + gap + chevronSize;
}

/** Returns the widest density at which `dropdowns`, a list of Dropdown props, fit in `availableWidth`, or else the narrowest. */
export function selectDensity(dropdowns, availableWidth, fontScale) {
    const estimateTotalWidth = (density) => calculateSum(dropdowns.map((dropdown) => estimateWidth(dropdown, density, fontScale)));

    return DENSITIES.find((density) => estimateTotalWidth(density) <= availableWidth) ?? DENSITIES.at(-1);
}
