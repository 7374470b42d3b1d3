import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/shared/navigation';
import type { MenuAction } from '@/shared/ui';

type LibraryItem = { kind: 'document' | 'folder'; id: string; name: string };

/** Rename and Move. `folderId` is the folder that contains the item. */
export function usePlacementActions(): (item: LibraryItem, folderId: string | undefined) => MenuAction[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (item, folderId) => [
    {
      label: t('documents.item.rename'),
      icon: 'pencil',
      onPress: () => navigation.navigate('NameLibraryItem', item),
    },
    {
      label: t('documents.item.move'),
      icon: 'move',
      onPress: () => navigation.navigate('MoveLibraryItem', { ...item, folderId }),
    },
  ];
}
