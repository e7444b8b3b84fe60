/** From the quietest to the busiest. Lightness rises throughout, so the scale reads without hue. */
export const HEAT_COLORS = ['#6A22B8', '#C42A8E', '#F0564A', '#FB9B2D', '#FDE98A'] as const;
