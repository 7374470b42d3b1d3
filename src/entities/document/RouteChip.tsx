import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteProgress } from '@/shared/api';
import { Chip } from '@/shared/ui';

export const ROUTE_STATE_ICONS = {
  pending: 'clock',
  approved: 'check',
  rejected: 'close',
  cancelled: 'reload',
} as const;

export function RouteChip({ state }: Pick<RouteProgress, 'state'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Chip
      icon={ROUTE_STATE_ICONS[state]}
      label={t(`documents.route.state.${state}`)}
      isDanger={state === 'rejected'}
    />
  );
}
