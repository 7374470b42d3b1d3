import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useRefetchLibrary } from '@/entities/document';
import { confirmAction, showToast, type MenuAction } from '@/shared/ui';

type Deletion = { name: string; message: string; sendRequest: () => Promise<unknown> };

export function useDeleteAction(onDeleted?: () => void): (deletion: Deletion) => MenuAction {
  const { t } = useTranslation();
  const refetchLibrary = useRefetchLibrary();
  const mutation = useMutation({
    mutationFn: ({ sendRequest }: Deletion) => sendRequest(),
    onSuccess(_response, { name }) {
      showToast(t('documents.item.deleted', { name }));
      void refetchLibrary();
    },
  });
  return deletion => ({
    label: t('common.delete'),
    icon: 'trash',
    isDestructive: true,
    async onPress() {
      const isConfirmed = await confirmAction({
        title: t('documents.item.deleteTitle', { name: deletion.name }),
        message: deletion.message,
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) {
        mutation.mutate(deletion, { onSuccess: () => onDeleted?.() });
      }
    },
  });
}
