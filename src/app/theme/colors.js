const DARK_PALETTE = {
    background: '#0B0E17',
    surface: '#151A28',
    surfaceRaised: '#1F2638',
    border: '#283044',
    divider: '#283044B3',
    textPrimary: '#EEF1F8',
    textSecondary: '#97A1B8',
    accent: '#F5B942',
    onAccent: '#1A1203',
    positive: '#45D69B',
    negative: '#FF7583',
    enemy: '#FF7583',
    ally: '#5AABFF',
    diamond: '#62D9F5',
    scrim: '#02040AB8',
};

const LIGHT_PALETTE = {
    background: '#F4F5F9',
    surface: '#FFFFFF',
    surfaceRaised: '#E9ECF3',
    border: '#D9DEE9',
    divider: '#D9DEE9B3',
    textPrimary: '#121726',
    textSecondary: '#566078',
    accent: '#8A5A00',
    onAccent: '#FFFFFF',
    positive: '#087247',
    negative: '#BE2639',
    enemy: '#BE2639',
    ally: '#1560C0',
    diamond: '#086B85',
    scrim: '#12172673',
};

export const PALETTES = {dark: DARK_PALETTE, light: LIGHT_PALETTE};

/** Text in a palette colour keeps a contrast of 4.5:1 on a tint of that colour at this opacity. */
export const TINT_OPACITY = 0.12;

/** Returns the `#RRGGBB` or `#RRGGBBAA` value `color` at `opacity`, from 0 to 1. */
export function tintColor(color, opacity = TINT_OPACITY) {
    const alpha = Math.round(opacity * 255);

    return `${color.slice(0, 7)}${alpha.toString(16).padStart(2, '0')}`;
}
