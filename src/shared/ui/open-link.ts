import { Linking } from 'react-native';
import { i18n } from '@/shared/i18n';
import { showToast } from './overlays/toast';

/** Opens `url` in another app, and shows an error if the phone has none for it. */
export async function openLink(url: string): Promise<void> {
  try {
    await Linking.openURL(url);
  } catch {
    showToast(i18n.t('common.linkFailed'), 'error');
  }
}
