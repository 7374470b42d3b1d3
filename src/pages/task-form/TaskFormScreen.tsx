import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { ProjectField } from '@/entities/project';
import { createTask, unwrapData, updateTask, zTaskInput } from '@/shared/api';
import { translateError } from '@/shared/i18n';
import { useDiscardGuard, type ScreenProps } from '@/shared/navigation';
import {
  Button,
  createFormResolver,
  DateField,
  ErrorMessage,
  FormField,
  Screen,
  ScreenHeader,
  showToast,
} from '@/shared/ui';
import { AssigneeField } from './AssigneeField';

const schema = zTaskInput.extend({
  projectId: z.uuid(),
  title: z.string().trim().pipe(zTaskInput.shape.title),
});
const resolver = createFormResolver(schema);

export function TaskFormScreen({ route, navigation }: ScreenProps<'TaskForm'>): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { task } = route.params;
  const defaults = task ?? route.params;
  const { control, formState, handleSubmit } = useForm({
    resolver,
    defaultValues: {
      projectId: defaults.projectId ?? '',
      assigneeId: defaults.assigneeId ?? null,
      title: task?.title ?? '',
      description: task?.description ?? '',
      dueDate: task?.dueDate ?? null,
    },
  });
  const project = useController({ control, name: 'projectId' });
  const assignee = useController({ control, name: 'assigneeId' }).field;
  const dueDate = useController({ control, name: 'dueDate' }).field;
  const allowLeaving = useDiscardGuard(formState.isDirty);

  // The same for each retry, so that a request whose response was lost adds no second task.
  const [clientId] = useState(() => createUuid());
  const mutation = useMutation({
    mutationFn: ({ projectId, ...body }: z.output<typeof schema>) =>
      task
        ? unwrapData(updateTask({ path: { task_id: task.id }, body }))
        : unwrapData(createTask({ path: { project_id: projectId }, body: { ...body, clientId } })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['projects'] }),
    meta: { showsOwnError: true },
  });

  function closeForm(): void {
    showToast(t(task ? 'projects.task.saved' : 'projects.task.added'));
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      layout="form"
      offlineMessage={t('common.offlineForm')}
      header={<ScreenHeader title={t(task ? 'projects.task.edit' : 'projects.task.add')} />}
    >
      <FormField control={control} name="title" label={t('projects.task.title')} autoFocus={!task} />
      {!task && (
        <ProjectField
          value={project.field.value}
          isInvalid={project.fieldState.invalid}
          onChange={projectId => {
            project.field.onChange(projectId);
            assignee.onChange(defaults.assigneeId ?? null);
          }}
        />
      )}
      <FormField control={control} name="description" label={t('projects.task.description')} multiline />
      <AssigneeField projectId={project.field.value} value={assignee.value} onChange={assignee.onChange} />
      <DateField
        label={t('projects.task.dueDate')}
        placeholder={t('projects.task.noDueDate')}
        value={dueDate.value}
        onChange={dueDate.onChange}
        onClear={() => dueDate.onChange(null)}
      />
      {mutation.error && <ErrorMessage message={translateError(mutation.error)} />}
      <Button
        label={t('common.save')}
        isBusy={mutation.isPending}
        onPress={handleSubmit(values => mutation.mutate(values, { onSuccess: closeForm }))}
      />
    </Screen>
  );
}
