import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useConfirmIdentity } from '@/entities/app-lock';
import { getDocumentTitle } from '@/entities/document';
import { approveDocument, zDocumentApproval } from '@/shared/api';
import { useServices } from '@/shared/services';
import { showToast } from '@/shared/ui';

/** The file that the approver saw. The parameters of a `document_approval` Activity item have this shape. */
export const zApprovalTarget = zDocumentApproval.extend({ documentId: z.string(), documentName: z.string() });

type ApprovalTarget = z.input<typeof zApprovalTarget>;

/** The only way to approve a document. It resolves to false if the user cancels the confirmation. */
export function useApproveDocument(): UseMutationResult<boolean, Error, ApprovalTarget> {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const queryClient = useQueryClient();
  const confirmIdentity = useConfirmIdentity();
  return useMutation({
    async mutationFn({ documentId, documentName, version, sha256, comment }) {
      const name = getDocumentTitle(documentName);
      if (!(await confirmIdentity(t('documents.approval.confirmReason', { name })))) {
        return false;
      }
      await approveDocument({ path: { document_id: documentId }, body: { version, sha256, comment } });
      haptics.trigger('success');
      showToast(t('documents.approval.approved', { name }));
      return true;
    },
    // A refusal means that the version or the step has changed, so the data is stale either way.
    onSettled: () =>
      Promise.all(
        ['documents', 'activity'].map(topic => queryClient.invalidateQueries({ queryKey: [topic] })),
      ),
  });
}
