import { useTranslation } from 'react-i18next';
import { deleteFolder, type FolderLink } from '@/shared/api';
import type { MenuAction } from '@/shared/ui';
import { useDeleteAction } from './use-delete-action';
import { usePlacementActions } from './use-placement-actions';

/** The menu of a folder whose parent the user may write to. */
export function useFolderActions(
  onDeleted?: () => void,
): (folder: FolderLink, parentId?: string) => MenuAction[] {
  const { t } = useTranslation();
  const buildPlacementActions = usePlacementActions();
  const buildDeleteAction = useDeleteAction(onDeleted);
  return ({ id, name }, parentId) => [
    ...buildPlacementActions({ kind: 'folder', id, name }, parentId),
    buildDeleteAction({
      name,
      message: t('documents.item.deleteFolderMessage'),
      sendRequest: () => deleteFolder({ path: { folder_id: id } }),
    }),
  ];
}
