import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '@/features/sign-out';
import { useAppNavigation } from '@/shared/navigation';
import { useServices } from '@/shared/services';
import { ListRow, Screen, ScreenHeader, SectionLabel, Text } from '@/shared/ui';
import { AppearanceSection } from './AppearanceSection';
import { LinkRow } from './LinkRow';
import { NotificationSection } from './NotificationSection';
import { ProfileCard } from './ProfileCard';
import { SecuritySection } from './SecuritySection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { appVersion } = useServices();
  const signOut = useSignOut();

  return (
    <Screen layout="scroll" header={<ScreenHeader title={t('common.settings')} />}>
      <ProfileCard />
      <AppearanceSection />
      <NotificationSection />
      <SecuritySection />
      <SectionLabel>{t('settings.about')}</SectionLabel>
      <ListRow
        icon="circle-info"
        title={t('settings.version')}
        trailing={<Text color="textSecondary">{appVersion}</Text>}
      />
      <LinkRow
        icon="file-text"
        title={t('settings.licenses.title')}
        onPress={() => navigation.navigate('Licenses')}
      />
      <ListRow icon="logout" title={t('settings.signOut.action')} isDanger onPress={signOut} />
    </Screen>
  );
}
