import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Language } from '../storage/types';
import { createI18n } from './createI18n';

export function LanguageProvider({ language, children }: { language: Language; children: ReactNode }) {
  const i18n = useMemo(() => createI18n(language), [language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
