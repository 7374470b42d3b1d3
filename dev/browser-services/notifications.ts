import type { LocalNotification, Notifications, NotificationTarget } from '@/shared/services';

const PERMISSION_KEY = 'notifications:permission';
const TRAY_STYLE = 'position: fixed; top: 0; left: 35%; width: 30%; z-index: 1; font: 11px sans-serif';

/** Stands in for the notification tray with a collapsed list at the top of the page. */
export function createBrowserNotifications(): Notifications {
  const tray = document.createElement('details');
  tray.dataset.testid = 'notification-tray';
  tray.style.cssText = TRAY_STYLE;
  tray.innerHTML = '<summary style="background: #ddd">Tray</summary>';
  const buttons = new Map<string, HTMLButtonElement>();
  const timers = new Map<string, number>();
  const listeners = new Set<(target: NotificationTarget) => void>();

  async function cancel(id: string): Promise<void> {
    clearTimeout(timers.get(id));
    timers.delete(id);
    buttons.get(id)?.remove();
    buttons.delete(id);
    if (buttons.size === 0) {
      tray.remove();
    }
  }

  async function display({ id, title, body, target }: LocalNotification): Promise<void> {
    await cancel(id);
    const button = document.createElement('button');
    button.dataset.testid = 'notification';
    button.textContent = `${title}: ${body}`;
    button.addEventListener('click', () => {
      void cancel(id);
      listeners.forEach(listener => target && listener(target));
    });
    buttons.set(id, button);
    tray.append(button);
    document.body.append(tray);
  }

  return {
    createChannels: async () => undefined,
    hasPermission: async () => localStorage.getItem(PERMISSION_KEY) !== 'denied',
    requestPermission: async () => undefined,
    openSettings: async () => localStorage.removeItem(PERMISSION_KEY),
    display,
    async schedule(notification, timeMs) {
      clearTimeout(timers.get(notification.id));
      // A longer delay overflows a 32-bit integer and fires at once.
      const delayMs = Math.min(timeMs - Date.now(), 2 ** 31 - 1);
      timers.set(
        notification.id,
        window.setTimeout(() => display(notification), delayMs),
      );
    },
    listScheduledIds: async () => [...timers.keys()],
    cancel,
    cancelDisplayed: async () => [...buttons.keys()].forEach(cancel),
    cancelAll: async () => [...buttons.keys(), ...timers.keys()].forEach(cancel),
    subscribeToPresses(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
