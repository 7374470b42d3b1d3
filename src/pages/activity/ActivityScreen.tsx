import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '@/widgets/tab-screen';

export function ActivityScreen(): ReactElement {
  const { t } = useTranslation();
  return <TabScreen title={t('common.tabs.Activity')}>{null}</TabScreen>;
}
