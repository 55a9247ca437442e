import { createInstance, type i18n } from 'i18next';
import type { LanguageSetting } from '../domain/settings';
import { en } from './locales/en';
import { ja } from './locales/ja';

export type Language = Exclude<LanguageSetting, 'system'>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/**
 * Returns an instance that is ready to translate.
 *
 * Hermes has no `Intl.PluralRules`. i18next then selects `_one` for a count of 1 and `_other` for any
 * other count. That is the English rule, and the Japanese strings define both keys.
 */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, ja: { translation: ja } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** For the setting 'system', returns the first supported language in `languageTags` (BCP 47), else English. */
export function resolveLanguage(setting: LanguageSetting, languageTags: readonly string[]): Language {
  if (setting !== 'system') return setting;
  const languageCodes = languageTags.map((tag) => tag.split('-')[0]);
  return languageCodes.find((code) => code === 'en' || code === 'ja') ?? 'en';
}
