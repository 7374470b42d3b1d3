import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { getDocumentTitle, useDescribeFile } from '@/entities/document';
import { UploadRows } from '@/entities/document-upload';
import { useDocumentActions } from '@/features/manage-library-item';
import { shareDocument, type DocumentVersionEntry, type LibraryDocumentDetail } from '@/shared/api';
import { useFormatters } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { useServices, type LocalFile } from '@/shared/services';
import {
  ErrorState,
  IconButton,
  ProgressBar,
  Screen,
  ScreenHeader,
  showMenu,
  showToast,
  Text,
  type MenuAction,
} from '@/shared/ui';
import { ChatPicker } from '@/widgets/chat-picker';
import { ApprovalBar } from './ApprovalBar';
import { useDocumentFile } from './document-file';
import { FilePreview } from './FilePreview';

type DocumentViewerProps = {
  document: LibraryDocumentDetail;
  version: DocumentVersionEntry;
  initialPageNumber: number;
};

export function DocumentViewer({ document, version, initialPageNumber }: DocumentViewerProps): ReactElement {
  const { t } = useTranslation();
  const { joinParts } = useFormatters();
  const { files } = useServices();
  const navigation = useAppNavigation();
  const describeFile = useDescribeFile();
  const buildActions = useDocumentActions(navigation.goBack);
  const { query, progress } = useDocumentFile(document.id, version);
  const [isPickingChat, setIsPickingChat] = useState(false);
  const isCurrent = version.number === document.version;
  const title = getDocumentTitle(document.name);

  const shareWithApp = useMutation({ mutationFn: (file: LocalFile) => files.shareFile(file) });
  const sendToChat = useMutation({
    mutationFn: (conversationId: string) =>
      shareDocument({
        path: { document_id: document.id },
        body: { conversationId, clientMessageId: createUuid() },
      }),
    onSuccess: () => showToast(t('documents.share.sent')),
  });

  function showShareMenu(): void {
    const actions: MenuAction[] = [];
    const file = query.data?.file;
    if (isCurrent) {
      actions.push({
        label: t('documents.share.toChat'),
        icon: 'message-text',
        onPress: () => setIsPickingChat(true),
      });
    }
    if (file) {
      actions.push({
        label: t('documents.share.toApp'),
        icon: 'share',
        onPress: () => shareWithApp.mutate(file),
      });
    }
    showMenu(actions, t('documents.share.title'));
  }

  function renderFile(): ReactElement {
    if (query.data) {
      return <FilePreview {...query.data} initialPageNumber={initialPageNumber} />;
    }
    return query.error ? (
      <ErrorState error={query.error} onRetry={() => query.refetch()} />
    ) : (
      <View style={styles.download}>
        <ProgressBar progress={progress} label={t('documents.viewer.downloading')} />
        <Text variant="secondary" align="center">
          {t('documents.viewer.downloading')}
        </Text>
      </View>
    );
  }

  const versionLabel = t('documents.viewer.version', { number: version.number });
  const header = (
    <ScreenHeader
      title={title}
      subtitle={
        isCurrent
          ? joinParts(version.number > 1 && versionLabel, describeFile(document))
          : joinParts(versionLabel, t('documents.viewer.earlierVersion'))
      }
      onPressTitle={() => navigation.navigate('DocumentDetails', { documentId: document.id }, { pop: true })}
      actions={
        <>
          <IconButton
            icon="share"
            label={t('documents.share.title')}
            isDisabled={!isCurrent && !query.data}
            onPress={showShareMenu}
          />
          {isCurrent && (
            <IconButton
              icon="more-horizontal"
              label={t('documents.item.more')}
              onPress={() => showMenu(buildActions(document), title)}
            />
          )}
        </>
      }
    />
  );
  return (
    <Screen header={header}>
      <UploadRows documentId={document.id} />
      {renderFile()}
      {isCurrent && document.route && (
        <ApprovalBar document={document} route={document.route} isFileLoaded={query.data !== undefined} />
      )}
      {isPickingChat && (
        <ChatPicker
          title={t('documents.share.pickerTitle')}
          note={t('documents.share.note')}
          onPick={conversationId => {
            setIsPickingChat(false);
            sendToChat.mutate(conversationId);
          }}
          onClose={() => setIsPickingChat(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  download: { flex: 1, justifyContent: 'center', gap: 8, paddingHorizontal: 64 },
});
