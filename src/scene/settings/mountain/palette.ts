import { type Color, mixColors } from '../../graphics/color';

export const MOUNTAIN_COLORS = {
  valley: '#33765c',
  grass: '#8fc262',
  gravel: '#dcc9a0',
  forest: { dark: '#3b8558', light: '#b0d56a' },
  sandstone: { dark: '#94736c', light: '#f4d6a6' },
  limestone: { dark: '#6f7890', light: '#ece4d2' },
};

/** The night's violet light turns green into olive, which is dull over a whole hillside. This keeps it cool. */
export function tintVegetation(color: Color, isNight: boolean): Color {
  return isNight ? mixColors(color, '#3fbfd0', 0.36) : color;
}
