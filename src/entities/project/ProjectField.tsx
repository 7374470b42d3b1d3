import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from '@/shared/i18n';
import { SelectField, showMenu } from '@/shared/ui';
import { useProjects } from './queries';

type ProjectFieldProps = { value: string; isInvalid: boolean; onChange: (projectId: string) => void };

export function ProjectField({ value, isInvalid, onChange }: ProjectFieldProps): ReactElement {
  const { t } = useTranslation();
  const { data: projects, error, refetch } = useProjects();
  const label = t('projects.project.label');
  const loadError = !projects && error ? translateError(error) : undefined;
  const actions = projects?.map(project => ({
    label: project.name,
    isSelected: project.id === value,
    onPress: () => project.id !== value && onChange(project.id),
  }));
  return (
    <SelectField
      label={label}
      text={projects?.find(project => project.id === value)?.name}
      placeholder={t('projects.project.choose')}
      error={isInvalid ? t('projects.project.required') : loadError}
      onPress={() => (actions ? showMenu(actions, label) : refetch())}
    />
  );
}
