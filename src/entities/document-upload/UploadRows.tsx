import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDocumentTitle } from '@/entities/document';
import { ApiError, isTransientError } from '@/shared/api';
import { translateError } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { GUTTER } from '@/shared/theme';
import { Button, confirmAction, ErrorMessage, IconButton, ProgressBar, Text, Tile } from '@/shared/ui';
import { useUploadQueue, useUploads } from './hooks';
import type { Upload, UploadTarget } from './upload-queue';

function UploadRow({ upload }: { upload: Upload }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const queue = useUploadQueue();
  const { id, progress, errorCode } = upload;
  const name = getDocumentTitle(upload.file.name);
  const error = errorCode ? new ApiError(errorCode) : null;
  const progressLabel = t('documents.upload.progress', { percent: Math.round(progress * 100) });

  async function discardUpload(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('documents.upload.discardTitle'),
      message: t('documents.upload.discardMessage', { name }),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await queue.remove(upload);
    }
  }

  return (
    <View style={styles.row}>
      <Tile icon="upload" />
      <View style={styles.texts}>
        <Text variant="title" numberOfLines={1}>
          {name}
        </Text>
        {error ? (
          <>
            <ErrorMessage
              message={errorCode === 'offline' ? t('documents.upload.offline') : translateError(error)}
            />
            <View style={styles.buttons}>
              <Button
                isCompact
                variant="outline"
                icon="reload"
                label={t('common.retry')}
                onPress={() => queue.retry(id)}
              />
              {!isTransientError(error) && (
                <Button
                  isCompact
                  variant="outline"
                  label={t('documents.item.move')}
                  onPress={() => navigation.navigate('MoveLibraryItem', { kind: 'upload', id, name })}
                />
              )}
            </View>
          </>
        ) : (
          <>
            <ProgressBar progress={progress} label={progressLabel} />
            <Text variant="secondary">{progressLabel}</Text>
          </>
        )}
      </View>
      <IconButton icon="close" label={t('documents.upload.discard', { name })} onPress={discardUpload} />
    </View>
  );
}

export function UploadRows(filter: Partial<UploadTarget>): ReactElement[] {
  return useUploads(filter).map(upload => <UploadRow key={upload.id} upload={upload} />);
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingStart: GUTTER, paddingEnd: GUTTER / 2, paddingVertical: 10 },
  texts: { flex: 1, gap: 4 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 4 },
});
