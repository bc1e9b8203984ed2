import { createInstance, type i18n } from 'i18next';
import mapValues from 'lodash/mapValues';

import type { Language } from '../storage/types';
import * as stringsByArea from './strings';

type StringsByArea = typeof stringsByArea;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Area in keyof StringsByArea]: StringsByArea[Area]['vi'] } };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: mapValues({ ...stringsByArea }, language) } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
