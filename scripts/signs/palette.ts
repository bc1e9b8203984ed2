export const COLORS = {
  red: '#F30A0A',
  blue: '#1E94D5',
  yellow: '#FFFF00',
  green: '#009A49',
  orange: '#F99820',
  darkBlue: '#0A5CA8',
  navy: '#030197',
  brown: '#895D3A',
  asphalt: '#4D4A43',
  black: '#000000',
  white: '#FFFFFF',
} as const;
