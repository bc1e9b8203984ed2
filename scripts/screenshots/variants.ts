import type { Language } from '../../src/storage/types';

export interface Variant {
  name: string;
  language: Language;
  width: number;
  height: number;
  insetTop: number;
  insetBottom: number;
  textScale: number;
}

const SMALL_PHONE = { width: 360, height: 640, insetTop: 24, insetBottom: 0 };
const DISPLAYS = [
  { ...SMALL_PHONE, textScale: 1 },
  { ...SMALL_PHONE, textScale: 1.3 },
  { width: 390, height: 844, insetTop: 47, insetBottom: 34, textScale: 1 },
  { width: 430, height: 932, insetTop: 59, insetBottom: 34, textScale: 1 },
];

export const VARIANTS: Variant[] = (['vi', 'en'] as const).flatMap((language) =>
  DISPLAYS.map((display) => ({
    ...display,
    language,
    name: `${language}-${display.width}x${display.height}${display.textScale > 1 ? '-large-text' : ''}`,
  })),
);
