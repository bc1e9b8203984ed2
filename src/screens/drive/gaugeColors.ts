/** Legible on both the day and the night surface, which the theme's accent and danger colours are not. */
export const gaugeColors = { normal: '#7AB51D', low: '#F0503C' } as const;
