import { useTranslation } from 'react-i18next';
import { getDocumentTitle } from '@/entities/document';
import { usePickUpload } from '@/entities/document-upload';
import { deleteDocument, type LibraryDocument } from '@/shared/api';
import { useAppNavigation } from '@/shared/navigation';
import { confirmAction, type MenuAction } from '@/shared/ui';
import { useDeleteAction } from './use-delete-action';
import { usePlacementActions } from './use-placement-actions';

/** The menu of a document: its details and, for a writer, the changes. */
export function useDocumentActions(onDeleted?: () => void): (document: LibraryDocument) => MenuAction[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const pickUpload = usePickUpload();
  const buildPlacementActions = usePlacementActions();
  const buildDeleteAction = useDeleteAction(onDeleted);

  async function addVersion({ id, folderId, route }: LibraryDocument): Promise<void> {
    const restartConfirmation = {
      title: t('documents.item.addVersionTitle'),
      message: t('documents.item.addVersionMessage'),
      confirmLabel: t('documents.item.addVersion'),
    };
    if (!route || (await confirmAction(restartConfirmation))) {
      pickUpload({ folderId, documentId: id });
    }
  }

  return document => {
    const { id } = document;
    const name = getDocumentTitle(document.name);
    const detailsAction: MenuAction = {
      label: t('documents.details.title'),
      icon: 'circle-info',
      onPress: () => navigation.navigate('DocumentDetails', { documentId: id }),
    };
    if (!document.canWrite) {
      return [detailsAction];
    }
    return [
      detailsAction,
      { label: t('documents.item.addVersion'), icon: 'file-plus', onPress: () => addVersion(document) },
      ...buildPlacementActions({ kind: 'document', id, name }, document.folderId),
      buildDeleteAction({
        name,
        message: t('documents.item.deleteDocumentMessage'),
        sendRequest: () => deleteDocument({ path: { document_id: id } }),
      }),
    ];
  };
}
