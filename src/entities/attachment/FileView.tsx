import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '@/shared/i18n';
import { isolateText } from '@/shared/lib';
import { createThemedStyles, RADIUS } from '@/shared/theme';
import { Icon, ProgressBar, Text, Touchable } from '@/shared/ui';
import { getAttachmentFile, type AnyAttachment } from './attachment';
import { useFileAction } from './use-file-action';

type FileViewProps = { attachment: AnyAttachment; onLongPress?: () => void };

export function FileView({ attachment, onLongPress }: FileViewProps): ReactElement {
  const { t } = useTranslation();
  const { formatFileSize, joinParts } = useFormatters();
  const styles = useStyles();
  const file = getAttachmentFile(attachment);
  const { progress, start, cancel } = useFileAction(file, 'openFile');
  const extension = /\.(\w{1,5})$/.exec(file.name)?.[1]?.toUpperCase();
  const isDownloading = progress !== undefined;
  return (
    <Touchable
      aria-label={t(isDownloading ? 'media.file.cancelDownload' : 'media.file.open', { name: file.name })}
      onPress={isDownloading ? cancel : start}
      onLongPress={onLongPress}
      style={styles.card}
    >
      <Icon name={file.mime.startsWith('image/') ? 'image' : 'file-text'} />
      <View style={styles.texts}>
        <Text variant="title" numberOfLines={2}>
          {file.name}
        </Text>
        {isDownloading ? (
          <View style={styles.progress}>
            <ProgressBar progress={progress} label={t('media.file.downloading')} />
          </View>
        ) : (
          <Text variant="secondary">
            {joinParts(extension && isolateText(extension), formatFileSize(file.sizeBytes))}
          </Text>
        )}
      </View>
      {'url' in file && <Icon name={isDownloading ? 'close' : 'download'} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderWidth: 2,
    borderRadius: RADIUS.control,
    borderColor: colors.fillStrong,
  },
  texts: { flex: 1 },
  progress: { minHeight: 17, justifyContent: 'center' },
}));
