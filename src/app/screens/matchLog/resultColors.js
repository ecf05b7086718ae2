/** The name of the palette colour for each match result. */
export const RESULT_COLORS = {win: 'positive', loss: 'negative'};
