export const MOUNTAIN_COLORS = {
  valley: '#33765c',
  grass: '#96c466',
  gravel: '#dcc9a0',
  forest: { dark: '#357f58', light: '#a6d068' },
  sandstone: { dark: '#94736c', light: '#f0d2a4' },
  limestone: { dark: '#74798f', light: '#dfdad0' },
};
