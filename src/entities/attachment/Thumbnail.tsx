import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, type StyleProp, type ViewStyle } from 'react-native';
import { useFileUri } from '@/entities/file';
import { useAppNavigation } from '@/shared/navigation';
import { createThemedStyles, RADIUS } from '@/shared/theme';
import { Icon, Text, Touchable } from '@/shared/ui';
import { getThumbnailFile, type AnyAttachment } from './attachment';

type ThumbnailProps = {
  attachment: AnyAttachment;
  label: string;
  style: StyleProp<ViewStyle>;
  onLongPress?: () => void;
};

/** Opens the image viewer, or retries if the image did not load. It is dimmed until its message is sent. */
export function Thumbnail({ attachment, label, style, onLongPress }: ThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { data: uri, isLoadingError, refetch } = useFileUri(getThumbnailFile(attachment));
  const [undecodableUri, setUndecodableUri] = useState<string>();

  function handlePress(): void {
    if (isLoadingError) {
      void refetch();
    } else if ('url' in attachment) {
      navigation.navigate('ImageViewer', { attachment });
    }
  }

  return (
    <Touchable
      aria-label={isLoadingError ? t('media.image.retry') : label}
      disabled={'file' in attachment}
      onPress={handlePress}
      onLongPress={onLongPress}
      style={[styles.frame, style]}
    >
      {uri && uri !== undecodableUri ? (
        <Image
          key={uri}
          source={{ uri }}
          alt=""
          onError={() => setUndecodableUri(uri)}
          style={styles.image}
          testID="thumbnail"
        />
      ) : (
        <Icon name={isLoadingError ? 'reload' : 'image'} color="textSecondary" />
      )}
      {isLoadingError && <Text variant="secondary">{t('common.retry')}</Text>}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: RADIUS.control,
    borderColor: colors.fillStrong,
    backgroundColor: colors.fillSubtle,
  },
  image: { position: 'absolute', inset: 0 },
}));
