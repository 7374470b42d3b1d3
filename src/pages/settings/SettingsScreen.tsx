import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProfile } from '@/entities/account';
import { Avatar } from '@/entities/user';
import { useSignOut } from '@/features/sign-out';
import { useAppearanceStore, type Language } from '@/shared/appearance';
import { GUTTER } from '@/shared/theme';
import { ListRow, Screen, ScreenHeader, SectionLabel, SegmentedControl } from '@/shared/ui';

// Each language is named in itself.
const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: 'ar', label: 'العربية' },
  { value: 'en', label: 'English' },
];
const THEMES = ['system', 'light', 'dark'] as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const appearance = useAppearanceStore();
  const signOut = useSignOut();
  return (
    <Screen layout="scroll" header={<ScreenHeader title={t('common.settings')} />}>
      <ListRow
        title={profile.displayName}
        subtitle={profile.email}
        leading={<Avatar user={profile} size={56} />}
      />
      <SectionLabel>{t('settings.language')}</SectionLabel>
      <SegmentedControl
        options={LANGUAGE_OPTIONS}
        value={appearance.language}
        onChange={language => useAppearanceStore.setState({ language })}
        style={styles.control}
      />
      <SectionLabel>{t('settings.theme')}</SectionLabel>
      <SegmentedControl
        options={THEMES.map(value => ({ value, label: t(`settings.themes.${value}`) }))}
        value={appearance.theme}
        onChange={theme => useAppearanceStore.setState({ theme })}
        style={styles.control}
      />
      <ListRow
        icon="logout"
        title={t('settings.signOut.action')}
        isDanger
        onPress={signOut}
        style={styles.signOut}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  control: { marginHorizontal: GUTTER },
  signOut: { marginTop: 20 },
});
