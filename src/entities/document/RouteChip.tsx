import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/entities/account';
import type { RouteProgress } from '@/shared/api';
import { Chip } from '@/shared/ui';

export const ROUTE_STATE_ICONS = {
  pending: 'clock',
  approved: 'check',
  rejected: 'close',
  cancelled: 'reload',
} as const;

/** Whose decision is awaited, or else the outcome. */
export function useDescribeRoute(): (route: RouteProgress) => string {
  const { t } = useTranslation();
  const { userId } = useAccount();
  return ({ nextApprover, state }) => {
    if (!nextApprover) {
      return t(`documents.route.state.${state}`);
    }
    return nextApprover.id === userId
      ? t('documents.route.yourTurn')
      : t('documents.route.waitingFor', { name: nextApprover.displayName });
  };
}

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
