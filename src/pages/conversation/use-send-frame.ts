import { useAccount } from '@/entities/account';
import type { ClientFrame } from '@/shared/api';
import { translateError } from '@/shared/i18n';
import { showToast } from '@/shared/ui';

/** The result says whether the server accepted the frame. A refusal is shown as a toast. */
export function useSendFrame(): (frame: ClientFrame) => Promise<boolean> {
  const { socket } = useAccount();
  return async frame => {
    try {
      await socket.request(frame);
      return true;
    } catch (error) {
      showToast(translateError(error), 'error');
      return false;
    }
  };
}
