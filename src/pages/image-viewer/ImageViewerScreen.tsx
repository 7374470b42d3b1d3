import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StatusBar, StyleSheet, View } from 'react-native';
import { getThumbnailFile, useFileAction } from '@/entities/attachment';
import { useFileUri } from '@/entities/file';
import type { Attachment } from '@/shared/api';
import { translateError, useFormatters } from '@/shared/i18n';
import type { ScreenProps } from '@/shared/navigation';
import { FixedThemeContext, GUTTER, useColors } from '@/shared/theme';
import { Button, ErrorMessage, IconButton, Screen, ScreenHeader, ZoomableImage } from '@/shared/ui';

/** The thumbnail stands in until the full image has loaded. */
function ImageViewer({ attachment }: { attachment: Attachment }): ReactElement {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const colors = useColors();
  const image = useFileUri(attachment);
  const thumbnail = useFileUri(getThumbnailFile(attachment));
  const share = useFileAction(attachment, 'shareFile');
  const uri = image.data ?? thumbnail.data;
  const { name, sizeBytes, width, height } = attachment;
  const shareButton = (
    <IconButton icon="share" label={t('media.image.share')} isDisabled={!image.data} onPress={share.start} />
  );
  return (
    <Screen header={<ScreenHeader title={name} subtitle={formatFileSize(sizeBytes)} actions={shareButton} />}>
      <View style={styles.image}>
        {uri && (
          <ZoomableImage uri={uri} label={name} size={width && height ? { width, height } : undefined} />
        )}
        {image.isLoading && (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.foreground}
            style={styles.spinner}
          />
        )}
      </View>
      {image.isLoadingError && (
        <View style={styles.error}>
          <ErrorMessage message={translateError(image.error)} />
          <Button
            isCompact
            variant="outline"
            icon="reload"
            label={t('common.retry')}
            onPress={image.refetch}
          />
        </View>
      )}
    </Screen>
  );
}

export function ImageViewerScreen({ route }: ScreenProps<'ImageViewer'>): ReactElement {
  return (
    <FixedThemeContext value="dark">
      <StatusBar barStyle="light-content" />
      <ImageViewer attachment={route.params.attachment} />
    </FixedThemeContext>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1 },
  spinner: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  error: { gap: 12, padding: GUTTER },
});
