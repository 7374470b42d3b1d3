import { getErrorCode } from '@/shared/api';
import { en } from './en';
import { i18n } from './i18n';

/** Each area's translation file has an `errors` object for the codes of its domain. */
export function translateError(error: unknown): string {
  const code = getErrorCode(error);
  const keys = Object.keys(en).map(area => `${area}.errors.${code}`);
  return i18n.t(keys, { defaultValue: i18n.t('common.errors.internal_error') });
}
