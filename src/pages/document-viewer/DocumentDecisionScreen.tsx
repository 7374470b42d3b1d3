import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { getDocumentTitle, useRefetchLibrary } from '@/entities/document';
import { useApproveDocument } from '@/features/approve-document';
import { rejectDocument, zDocumentApproval, zDocumentRejection } from '@/shared/api';
import { useDiscardGuard, type ScreenProps } from '@/shared/navigation';
import {
  Button,
  Card,
  createFormResolver,
  FormField,
  Screen,
  ScreenHeader,
  showToast,
  Text,
} from '@/shared/ui';

const RESOLVERS = {
  approve: createFormResolver(
    z.object({ comment: z.string().pipe(zDocumentApproval.shape.comment.unwrap().unwrap()) }),
  ),
  reject: createFormResolver(z.object({ comment: z.string().trim().pipe(zDocumentRejection.shape.comment) })),
};

/** Decides on the version in the route's parameters, even if a newer one arrives meanwhile. */
export function DocumentDecisionScreen({ navigation, route }: ScreenProps<'DocumentDecision'>): ReactElement {
  const { t } = useTranslation();
  const { decision, target } = route.params;
  const { documentId, version, sha256 } = target;
  const name = getDocumentTitle(target.documentName);
  const form = useForm({ resolver: RESOLVERS[decision], defaultValues: { comment: '' } });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const approval = useApproveDocument();
  const rejection = useMutation({
    mutationFn: (comment: string) =>
      rejectDocument({ path: { document_id: documentId }, body: { version, sha256, comment } }),
    onSuccess: () => showToast(t('documents.approval.rejected', { name })),
    onSettled: useRefetchLibrary(),
  });

  function closeScreen(): void {
    allowLeaving();
    navigation.goBack();
  }

  const submit = form.handleSubmit(({ comment }) => {
    if (decision === 'approve') {
      approval.mutate({ ...target, comment }, { onSuccess: isApproved => isApproved && closeScreen() });
    } else {
      rejection.mutate(comment, { onSuccess: closeScreen });
    }
  });

  return (
    <Screen
      layout="form"
      offlineMessage={t('common.offlineForm')}
      header={<ScreenHeader title={t(`documents.approval.${decision}Title`)} />}
    >
      <Card>
        <Text variant="title">{name}</Text>
        <Text variant="secondary">{t('documents.viewer.version', { number: version })}</Text>
      </Card>
      <FormField
        control={form.control}
        name="comment"
        label={t(decision === 'approve' ? 'documents.approval.comment' : 'documents.approval.reason')}
        hint={t(`documents.approval.${decision}Hint`)}
        autoFocus={decision === 'reject'}
        multiline
      />
      <Button
        label={t(`documents.approval.${decision}`)}
        icon={decision === 'approve' ? 'check' : 'close'}
        variant={decision === 'approve' ? 'primary' : 'danger'}
        isBusy={approval.isPending || rejection.isPending}
        onPress={() => submit()}
      />
    </Screen>
  );
}
