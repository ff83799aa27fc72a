import { createInstance } from 'i18next';
import en from '../../locales/en.json' with { type: 'json' };

const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

export const t = i18n.t.bind(i18n);
