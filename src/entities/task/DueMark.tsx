import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/shared/i18n';
import { Chip } from '@/shared/ui';

type DueMarkProps = {
  dueDate: string;
  /** False where the date is already shown: a later date then needs no mark. */
  hasDate?: boolean;
};

/** For a task that is not done. */
export function DueMark({ dueDate, hasDate = true }: DueMarkProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, getCalendarDay } = useFormatters();
  const today = getCalendarDay(Date.now());
  if (dueDate < today) {
    return <Chip isDanger label={t('projects.task.overdue')} />;
  }
  if (dueDate === today) {
    return <Chip isSelected label={t('projects.task.dueToday')} />;
  }
  return hasDate ? <Chip label={t('projects.task.dueOn', { date: formatDate(dueDate) })} /> : null;
}
