import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/shared/ui';

export function NoProjects(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="business-product-target"
      title={t('projects.hub.emptyTitle')}
      message={t('projects.hub.emptyMessage')}
    />
  );
}
