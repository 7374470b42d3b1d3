import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TimesheetDetail } from '@/shared/api';
import { Chip } from '@/shared/ui';

const STATE_ICONS = { draft: undefined, submitted: 'lock', approved: 'check', rejected: 'undo' } as const;

export function StateChip({ state }: Pick<TimesheetDetail, 'state'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Chip
      label={t(`projects.state.${state}`)}
      icon={STATE_ICONS[state]}
      isSelected={state === 'approved'}
      isDanger={state === 'rejected'}
    />
  );
}
