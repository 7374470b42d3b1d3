import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/entities/account';
import { useProject } from '@/entities/project';
import { SelectField, showMenu } from '@/shared/ui';

type AssigneeFieldProps = {
  projectId: string | undefined;
  value: string | null | undefined;
  onChange: (assigneeId: string | null) => void;
};

/** A lead chooses any member. Other members can only take a task or give it up. */
export function AssigneeField({ projectId, value, onChange }: AssigneeFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const profile = useProfile();
  const { data: project } = useProject(projectId);
  const candidates = project?.isLead ? project.members : [profile];
  if (value && value !== profile.id && !project?.isLead) {
    return null;
  }
  const label = t('projects.task.assignee');
  const options = [{ id: null, displayName: t('projects.task.unassigned') }, ...candidates];
  const actions = options.map(({ id, displayName }) => ({
    label: displayName,
    isSelected: id === (value ?? null),
    onPress: () => onChange(id),
  }));
  return (
    <SelectField
      label={label}
      text={candidates.find(candidate => candidate.id === value)?.displayName}
      placeholder={t('projects.task.unassigned')}
      onPress={() => showMenu(actions, label)}
    />
  );
}
