// Hermes has no Intl.PluralRules, and i18next would silently fall back to two plural forms.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { useAppearanceStore } from '@/shared/appearance';
import { hasArabicScript, isolateText, toArabicDigits } from '@/shared/lib';
import { ar } from './ar';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Components get it from I18nextProvider: Metro evaluates this module only when `i18n` is first used. */
export const i18n = createInstance();

/** Numbers take the language's digits, and text that can differ in direction is isolated. */
function formatInterpolatedValue(value: string): string {
  const isArabic = i18n.language === 'ar';
  if (/^\d+(\.\d+)?$/.test(value)) {
    return isArabic ? toArabicDigits(value) : value;
  }
  return isArabic || hasArabicScript(value) ? isolateText(value) : value;
}

void i18n.init({
  resources: { ar: { translation: ar }, en: { translation: en } },
  lng: useAppearanceStore.getState().language,
  initAsync: false,
  interpolation: { escape: formatInterpolatedValue },
});

useAppearanceStore.subscribe(({ language }) => {
  if (language !== i18n.language) {
    void i18n.changeLanguage(language);
  }
});
