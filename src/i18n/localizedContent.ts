import type { Language } from '../storage/types';

const FIELD_SUFFIXES = { vi: 'Vi', en: 'En' } as const;

/** Reads a bilingual pair of bundled fields: `getLocalizedText(level, 'title', 'en')` is `level.titleEn`. */
export function getLocalizedText<Field extends string>(
  content: Record<`${NoInfer<Field>}${'Vi' | 'En'}`, string>,
  field: Field,
  language: Language,
): string {
  return content[`${field}${FIELD_SUFFIXES[language]}`];
}
