import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PROFILE_QUERY_KEY, useProfile } from '@/entities/account';
import { useNotifier } from '@/entities/notification';
import { useSettingsStore } from '@/entities/settings';
import { NotificationPermissionNotice } from '@/features/allow-notifications';
import { updateProfile } from '@/shared/api';
import { SectionLabel, SwitchRow } from '@/shared/ui';

const TOGGLES = [
  { setting: 'notifyChat', channel: 'chat', icon: 'message-text' },
  { setting: 'notifyMeetings', channel: 'meetings', icon: 'calendar' },
  { setting: 'notifyApprovals', channel: 'approvals', icon: 'check' },
  { setting: 'notifyUpdates', channel: 'general', icon: 'megaphone' },
] as const;

function UnseenMailRow(): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const profile = useProfile();
  const mutation = useMutation({
    mutationFn: (receivesUnseenMail: boolean) => updateProfile({ body: { receivesUnseenMail } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PROFILE_QUERY_KEY }),
  });
  return (
    <SwitchRow
      icon="mail"
      title={t('settings.unseenMail.title')}
      subtitle={t('settings.unseenMail.message')}
      value={mutation.isPending ? mutation.variables : profile.receivesUnseenMail}
      onChange={value => !mutation.isPending && mutation.mutate(value)}
    />
  );
}

export function NotificationSection(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettingsStore();
  const notifier = useNotifier();
  return (
    <>
      <SectionLabel>{t('activity.notifications')}</SectionLabel>
      <NotificationPermissionNotice showsDenial />
      {TOGGLES.map(({ setting, channel, icon }) => (
        <SwitchRow
          key={setting}
          icon={icon}
          title={t(`activity.channels.${channel}`)}
          value={settings[setting]}
          onChange={isEnabled => {
            useSettingsStore.setState({ [setting]: isEnabled });
            if (isEnabled) {
              void notifier.requestPermission();
            }
          }}
        />
      ))}
      <UnseenMailRow />
    </>
  );
}
