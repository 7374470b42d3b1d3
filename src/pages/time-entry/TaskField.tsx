import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProjectTasks } from '@/entities/task';
import { getPageItems } from '@/shared/api';
import { SelectField, showMenu } from '@/shared/ui';

type TaskFieldProps = {
  projectId: string;
  value: string | null | undefined;
  /** For a selected task that is beyond the first page of the project's tasks. */
  fallbackTitle?: string | null;
  onChange: (taskId: string | null) => void;
};

export function TaskField({
  projectId,
  value,
  fallbackTitle,
  onChange,
}: TaskFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const tasks = getPageItems(useProjectTasks(projectId).data);
  if (tasks.length === 0) {
    return null;
  }
  const label = t('projects.task.label');
  const actions = tasks.map(task => ({
    label: task.title,
    isSelected: task.id === value,
    onPress: () => onChange(task.id),
  }));
  return (
    <SelectField
      label={label}
      text={value && (tasks.find(task => task.id === value)?.title ?? fallbackTitle)}
      placeholder={t('projects.entry.noTask')}
      onPress={() => showMenu(actions, label)}
      onClear={() => onChange(null)}
    />
  );
}
