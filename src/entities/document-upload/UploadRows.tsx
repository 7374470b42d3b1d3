import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDocumentTitle } from '@/entities/document';
import { GUTTER } from '@/shared/theme';
import { confirmAction, IconButton, ProgressBar, Text, Tile } from '@/shared/ui';
import { useUploadQueue, useUploads } from './hooks';
import type { Upload, UploadTarget } from './upload-queue';
import { UploadFailure } from './UploadFailure';

function UploadRow({ upload }: { upload: Upload }): ReactElement {
  const { t } = useTranslation();
  const queue = useUploadQueue();
  const { progress, errorCode } = upload;
  const name = getDocumentTitle(upload.file.name);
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
    <View style={styles.upload}>
      <View style={styles.row}>
        <Tile icon="upload" />
        <View style={styles.texts}>
          <Text variant="title" numberOfLines={2}>
            {name}
          </Text>
          {errorCode === null && (
            <>
              <ProgressBar progress={progress} label={progressLabel} />
              <Text variant="secondary">{progressLabel}</Text>
            </>
          )}
        </View>
        <IconButton icon="close" label={t('documents.upload.discard', { name })} onPress={discardUpload} />
      </View>
      {errorCode !== null && <UploadFailure id={upload.id} name={name} errorCode={errorCode} />}
    </View>
  );
}

export function UploadRows(filter: Partial<UploadTarget>): ReactElement[] {
  return useUploads(filter).map(upload => <UploadRow key={upload.id} upload={upload} />);
}

const styles = StyleSheet.create({
  upload: { gap: 8, paddingVertical: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingStart: GUTTER, paddingEnd: GUTTER / 2 },
  texts: { flex: 1, gap: 4 },
});
