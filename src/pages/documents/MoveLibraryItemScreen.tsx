import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefetchLibrary } from '@/entities/document';
import { useUploadQueue } from '@/entities/document-upload';
import { moveDocument, moveFolder, type FolderLink } from '@/shared/api';
import type { ScreenProps } from '@/shared/navigation';
import { Screen, ScreenHeader, showToast } from '@/shared/ui';
import { FolderPicker } from '@/widgets/folder-picker';

export function MoveLibraryItemScreen({ navigation, route }: ScreenProps<'MoveLibraryItem'>): ReactElement {
  const { t } = useTranslation();
  const { kind, id, name, folderId } = route.params;
  const uploadQueue = useUploadQueue();
  const refetchLibrary = useRefetchLibrary();
  const mutation = useMutation({
    mutationFn(destination: FolderLink) {
      const body = { folderId: destination.id };
      return kind === 'folder'
        ? moveFolder({ path: { folder_id: id }, body })
        : moveDocument({ path: { document_id: id }, body });
    },
    onSuccess(_response, destination) {
      showToast(t('documents.item.moved', { name: destination.name }));
      void refetchLibrary();
    },
  });

  function moveItem(destination: FolderLink): void {
    if (kind === 'upload') {
      uploadQueue.retry(id, destination.id);
      navigation.goBack();
    } else if (destination.id === folderId) {
      navigation.goBack();
    } else if (!mutation.isPending) {
      mutation.mutate(destination, { onSuccess: () => navigation.goBack() });
    }
  }

  return (
    <Screen header={<ScreenHeader title={t('documents.item.moveTitle')} subtitle={name} />}>
      <FolderPicker
        selectedId={mutation.isPending ? mutation.variables.id : folderId}
        excludedId={id}
        onPick={moveItem}
      />
    </Screen>
  );
}
