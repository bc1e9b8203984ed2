export const COLORS = {
  red: '#F30A0A',
  blue: '#1E94D5',
  yellow: '#FFFF00',
  green: '#009A49',
  orange: '#F99820',
  black: '#000000',
  white: '#FFFFFF',
} as const;
