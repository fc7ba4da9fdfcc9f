import {createInstance} from 'i18next';
import type {Language} from '../../models/regions/regions';
import {en} from './en';
import {es} from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

interface Words {
  [key: string]: string | Words;
}

/**
 * Hermes has no Intl.PluralRules, and there i18next tells only one from other,
 * which suits both languages. Elsewhere Spanish has a third form, for millions.
 */
const withManyForms = (words: Words): Words =>
  Object.fromEntries(
    Object.entries(words).flatMap(([key, value]): [string, Words[string]][] =>
      typeof value === 'string'
        ? [
            [key, value],
            [key.replace(/_other$/, '_many'), value],
          ]
        : [[key, withManyForms(value)]],
    ),
  );

export function createTranslator(language: Language) {
  const translator = createInstance();
  translator.init({
    lng: language,
    resources: {[language]: {translation: withManyForms({en, es}[language])}},
    initAsync: false,
    // Nothing here becomes HTML.
    interpolation: {escapeValue: false},
  });
  return translator;
}
