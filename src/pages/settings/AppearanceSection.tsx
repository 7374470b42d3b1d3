import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSettingsStore } from '@/entities/settings';
import { useAppearanceStore } from '@/shared/appearance';
import { useFormatters } from '@/shared/i18n';
import { GUTTER } from '@/shared/theme';
import { SectionLabel, SegmentedControl, SwitchRow } from '@/shared/ui';

const LANGUAGES = ['ar', 'en'] as const;
const THEMES = ['system', 'light', 'dark'] as const;

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatHijriDate, joinParts } = useFormatters();
  const appearance = useAppearanceStore();
  const showsHijriDate = useSettingsStore(settings => settings.showsHijriDate);
  const today = new Date();
  return (
    <>
      <SectionLabel>{t('settings.language')}</SectionLabel>
      <SegmentedControl
        options={LANGUAGES.map(value => ({ value, label: t(`common.languageNames.${value}`) }))}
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
      <SectionLabel>{t('settings.dates')}</SectionLabel>
      <SwitchRow
        icon="moon"
        title={t('settings.hijriDate')}
        subtitle={joinParts(formatDate(today, { day: 'numeric', month: 'long' }), formatHijriDate(today))}
        value={showsHijriDate}
        onChange={value => useSettingsStore.setState({ showsHijriDate: value })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  control: { marginHorizontal: GUTTER },
});
