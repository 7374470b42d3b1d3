import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRefetchLibrary, zItemName } from '@/entities/document';
import { createFolder, renameDocument, renameFolder } from '@/shared/api';
import { translateError } from '@/shared/i18n';
import { useDiscardGuard, type Routes, type ScreenProps } from '@/shared/navigation';
import { Button, createFormResolver, FormField, Screen, ScreenHeader } from '@/shared/ui';

const resolver = createFormResolver(zItemName);

function saveName({ kind, id }: Routes['NameLibraryItem'], name: string): Promise<unknown> {
  switch (kind) {
    case 'document':
      return renameDocument({ path: { document_id: id }, body: { name } });
    case 'folder':
      return renameFolder({ path: { folder_id: id }, body: { name } });
    case 'newFolder':
      return createFolder({ body: { parentId: id, name } });
  }
}

export function NameLibraryItemScreen({ navigation, route }: ScreenProps<'NameLibraryItem'>): ReactElement {
  const { t } = useTranslation();
  const refetchLibrary = useRefetchLibrary();
  const form = useForm({ resolver, defaultValues: { name: route.params.name } });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const mutation = useMutation({
    meta: { showsOwnError: true },
    mutationFn: (name: string) => saveName(route.params, name),
    onError: error => form.setError('name', { message: translateError(error) }),
    onSuccess: () => void refetchLibrary(),
  });

  function closeScreen(): void {
    allowLeaving();
    navigation.goBack();
  }

  const submit = form.handleSubmit(
    ({ name }) => !mutation.isPending && mutation.mutate(name, { onSuccess: closeScreen }),
  );
  const title = t(route.params.kind === 'newFolder' ? 'documents.folder.create' : 'documents.item.rename');
  return (
    <Screen layout="form" offlineMessage={t('common.offlineForm')} header={<ScreenHeader title={title} />}>
      <FormField
        control={form.control}
        name="name"
        label={t('documents.item.name')}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
      <Button label={t('common.save')} isBusy={mutation.isPending} onPress={() => submit()} />
    </Screen>
  );
}
