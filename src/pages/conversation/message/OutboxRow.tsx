import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AttachmentView } from '@/entities/attachment';
import { MessageText, useChat, type OutboxItem } from '@/entities/chat';
import { ApiError } from '@/shared/api';
import { translateError } from '@/shared/i18n';
import { Button, confirmAction, IconButton, Text } from '@/shared/ui';
import { LogLine } from './LogLine';
import { Quote } from './Quote';
import { StatusLabel } from './StatusLabel';

/** These refuse the file itself, so a retry cannot succeed. */
const FILE_ERROR_CODES = ['file_too_large', 'image_invalid', 'image_too_large', 'voice_note_too_long'];

type OutboxRowProps = { item: OutboxItem; showsSender: boolean };

export const OutboxRow = memo(function OutboxRowContent({ item, showsSender }: OutboxRowProps): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useChat();
  const progress = useStore(outbox.uploadProgress, progressById => progressById[item.id]);
  const canRetry = !FILE_ERROR_CODES.includes(item.errorCode ?? '');
  const isUploading = item.status === 'sending' && !item.attachmentId;

  async function discardMessage(): Promise<void> {
    if (
      await confirmAction({
        title: t('chat.discardUnsent'),
        confirmLabel: t('common.discard.confirm'),
        isDestructive: true,
      })
    ) {
      outbox.removeItem(item.id);
    }
  }

  return (
    <LogLine sentAt={item.createdAt} senderName={showsSender ? t('common.you') : undefined} isOwn>
      {item.replyTo && <Quote quote={item.replyTo} />}
      {item.upload && (
        <AttachmentView
          key={item.id}
          attachment={item.upload}
          isChart={item.kind === 'chart'}
          progress={progress}
          onCancelUpload={isUploading ? discardMessage : undefined}
        />
      )}
      {item.text ? <MessageText text={item.text} /> : null}
      <StatusLabel status={item.status} />
      {item.errorCode && (
        <Text variant="secondary" color="danger">
          {translateError(new ApiError(item.errorCode))}
        </Text>
      )}
      {item.status === 'failed' && (
        <View style={styles.actions}>
          {canRetry && (
            <Button
              isCompact
              variant="danger"
              icon="reload"
              label={t('common.retry')}
              onPress={() => outbox.retryItem(item.id)}
            />
          )}
          <IconButton
            variant="outline"
            icon="trash"
            label={t('common.discard.confirm')}
            onPress={discardMessage}
          />
        </View>
      )}
    </LogLine>
  );
});

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingVertical: 4 },
});
