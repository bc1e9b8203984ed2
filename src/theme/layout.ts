export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  page: 24,
  section: 28,
} as const;

export const radius = {
  control: 12,
  card: 20,
  mainCard: 24,
  round: 999,
} as const;

export const sizes = {
  icon: 24,
  smallIcon: 18,
  chip: 40,
  touchTarget: 44,
  button: 48,
  header: 44,
  row: 72,
  rowImage: 54,
  thumbnail: 72,
} as const;

export const shadows = {
  card: { boxShadow: '0 0 0 1px rgba(0, 0, 0, 0.035), 0 6px 24px rgba(0, 0, 0, 0.11)' },
  floating: { boxShadow: '0 2px 4px rgba(0, 0, 0, 0.08), 0 6px 16px rgba(0, 0, 0, 0.18)' },
  thumb: { boxShadow: '0 1px 2px rgba(0, 0, 0, 0.08), 0 2px 6px rgba(0, 0, 0, 0.08)' },
} as const;
