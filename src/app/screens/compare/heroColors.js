/** The palette colours of the first and the second hero. */
export const HERO_COLORS = ['accent', 'ally'];
