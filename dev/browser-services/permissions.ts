import type { Permissions } from '@/shared/services';
import { showToast } from '@/shared/ui';

const STATUS_BY_STATE = { granted: 'granted', prompt: 'denied', denied: 'blocked' } as const;

export const permissions: Permissions = {
  check: async name => STATUS_BY_STATE[(await navigator.permissions.query({ name })).state],
  async request(name) {
    try {
      const stream = await navigator.mediaDevices.getUserMedia(
        name === 'camera' ? { video: true } : { audio: true },
      );
      stream.getTracks().forEach(track => track.stop());
      return 'granted';
    } catch {
      return 'blocked';
    }
  },
  // A page cannot open the browser's settings.
  openSettings: async () => showToast('Allow access in the site settings beside the address bar.', 'info'),
};
