export const colors = {
  text: '#222222',
  textSecondary: '#6A6A6A',
  textDisabled: '#B0B0B0',
  textInverse: '#FFFFFF',

  page: '#FFFFFF',
  control: '#F2F2F2',
  panel: '#F7F7F7',
  divider: '#EBEBEB',
  outline: '#DDDDDD',
  /** A control's state needs a contrast of 3 against the page. */
  toggleOff: '#949494',
  scrim: 'rgba(0, 0, 0, 0.45)',
  lightScrim: 'rgba(60, 60, 60, 0.32)',

  /** A fill only: as text on white its contrast is 1.3. */
  accent: '#C8F169',
  accentSoft: '#E4F8B4',
  onAccent: '#3D5A0B',

  danger: '#C13515',
  dangerSoft: '#FFF1EE',
  brakeLight: '#E61A0A',
} as const;

export type ColorName = keyof typeof colors;

/** The HUD over a night scene. */
export const nightColors = {
  surface: '#2C2C2E',
  text: '#F2F2F2',
  textSecondary: '#B0B0B0',
  outline: '#55555A',
} as const;

/** The filled icon of the active tab. */
export const tabColors = {
  play: '#F0503C',
  handbook: '#1E94D5',
  mistakes: '#E8770E',
  progress: '#23924F',
} as const;
