import type { Account, AccountModule } from '@/entities/account';
import { useSettingsStore } from '@/entities/settings';
import { useAppearanceStore } from '@/shared/appearance';
import { i18n } from '@/shared/i18n';
import { getNotifier } from './notifier';

function createChannels({ services }: Account): Promise<void> {
  const names = i18n.t('activity.channels', { returnObjects: true });
  return services.notifications.createChannels(names).catch(services.crashReporter.reportError);
}

/** Shows server pushes. Starts after `settingsModule`. */
export const notificationModule: AccountModule = {
  async start(account) {
    const { services, socket } = account;
    const notifier = getNotifier(account);
    await createChannels(account);
    void notifier.applySettings();
    const unsubscribers = [
      services.createPushChannel(socket).subscribe(push =>
        notifier.show({
          id: push.notificationId,
          channel: push.channel,
          ...push[useAppearanceStore.getState().language],
          target: { refType: push.refType, refId: push.refId },
        }),
      ),
      useSettingsStore.subscribe((settings, previous) => {
        if (settings.appLock && !previous.appLock) {
          void services.notifications.cancelDisplayed();
        }
        void notifier.applySettings();
      }),
      useAppearanceStore.subscribe(() => createChannels(account)),
    ];
    return () => {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      notifier.stop();
    };
  },
  erase: ({ notifications }) => notifications.cancelAll(),
};
