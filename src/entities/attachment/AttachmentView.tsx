import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, ProgressBar, Text } from '@/shared/ui';
import type { AnyAttachment } from './attachment';
import { FileView } from './FileView';
import { Thumbnail } from './Thumbnail';
import { VoiceNoteView } from './VoiceNoteView';

const MAX_PHOTO_EDGE = 260;
const MIN_PHOTO_ASPECT_RATIO = 0.6;
const MAX_PHOTO_ASPECT_RATIO = 3;

type AttachmentViewProps = {
  attachment: AnyAttachment;
  /** A chart takes the full width and is never cropped. */
  isChart?: boolean;
  /** From 0 to 1 while the upload runs. */
  progress?: number;
  /** Given until the upload has finished. */
  onCancelUpload?: () => void;
  onLongPress?: () => void;
};

/** The size comes from the record, so that the list does not shift when the image loads. */
function ImageView({ attachment, isChart, onLongPress }: AttachmentViewProps): ReactElement {
  const { t } = useTranslation();
  const imageRatio = attachment.width && attachment.height ? attachment.width / attachment.height : 4 / 3;
  const aspectRatio = Math.min(Math.max(imageRatio, MIN_PHOTO_ASPECT_RATIO), MAX_PHOTO_ASPECT_RATIO);
  const photoStyle = { aspectRatio, width: MAX_PHOTO_EDGE * Math.min(aspectRatio, 1) };
  return (
    <Thumbnail
      attachment={attachment}
      label={t(isChart ? 'media.image.chart' : 'media.image.photo')}
      onLongPress={onLongPress}
      style={[styles.image, isChart ? { aspectRatio: imageRatio } : photoStyle]}
    />
  );
}

const VIEW_BY_KIND = { image: ImageView, file: FileView, voice: VoiceNoteView };

export function AttachmentView(props: AttachmentViewProps): ReactElement {
  const { t } = useTranslation();
  const { attachment, progress = 0, onCancelUpload } = props;
  const KindView = VIEW_BY_KIND[attachment.kind];
  return (
    <View style={styles.attachment}>
      <KindView {...props} />
      {onCancelUpload && (
        <View style={styles.upload}>
          <View style={styles.progress}>
            <ProgressBar progress={progress} label={t('media.upload.progress')} />
          </View>
          <Text variant="secondary">
            {t('media.upload.percent', { percent: Math.floor(progress * 100) })}
          </Text>
          <IconButton icon="close" label={t('media.upload.cancel')} onPress={onCancelUpload} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  attachment: { alignSelf: 'stretch', paddingVertical: 2 },
  image: { maxWidth: '100%' },
  upload: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  progress: { flex: 1 },
});
