// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import auth from './en/auth.json';
import chores from './en/chores.json';
import common from './en/common.json';
import errors from './en/errors.json';
import household from './en/household.json';
import progress from './en/progress.json';
import settings from './en/settings.json';
import sync from './en/sync.json';
import today from './en/today.json';
import validation from './en/validation.json';

const english = {
  auth,
  chores,
  common,
  errors,
  household,
  progress,
  settings,
  sync,
  today,
  validation,
};
const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  // React renders every value as text, so HTML escaping would only garble a user's "&".
  interpolation: { escapeValue: false },
  saveMissing: true,
  missingKeyHandler: (languages, namespace, key) => console.error(`Missing translation key ${key}`),
});

export default i18n;
