import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useConversation } from '@/entities/chat';
import { renameConversation, zConversationRename, type ConversationRename } from '@/shared/api';
import { useDiscardGuard, type ScreenProps } from '@/shared/navigation';
import { Button, createFormResolver, FormField, Screen, ScreenHeader } from '@/shared/ui';
import { useGroupMutation } from './use-group-mutation';

export function RenameGroupScreen({ route, navigation }: ScreenProps<'RenameGroup'>): ReactElement {
  const { t } = useTranslation();
  const { conversationId } = route.params;
  const { control, handleSubmit, formState } = useForm({
    resolver: createFormResolver(zConversationRename),
    defaultValues: { title: useConversation(conversationId)?.title ?? '' },
  });
  const markSaved = useDiscardGuard(formState.isDirty);
  const rename = useGroupMutation(conversationId, (path, body: ConversationRename) =>
    renameConversation({ path, body }),
  );
  const submitForm = handleSubmit(body =>
    rename.mutate(body, {
      onSuccess() {
        markSaved();
        navigation.goBack();
      },
    }),
  );
  return (
    <Screen layout="form" header={<ScreenHeader title={t('media.group.rename')} />}>
      <FormField
        control={control}
        name="title"
        label={t('media.group.name')}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Button label={t('common.save')} isBusy={rename.isPending} onPress={submitForm} />
    </Screen>
  );
}
