import { useLocales } from 'expo-localization';
import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from './createI18n';
import type { Language } from './languages';

interface LanguageProviderProps {
  /** Null follows the device. */
  language: Language | null;
  children: ReactNode;
}

export function LanguageProvider({ language, children }: LanguageProviderProps) {
  const [deviceLocale] = useLocales();
  const activeLanguage = language ?? (deviceLocale.languageCode === 'vi' ? 'vi' : 'en');
  const i18n = useMemo(() => createI18n(activeLanguage), [activeLanguage]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
