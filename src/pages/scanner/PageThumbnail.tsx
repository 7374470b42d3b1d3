import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { useFileUri } from '@/entities/file';
import type { ScanPage } from '@/entities/scan';
import { createThemedStyles, RADIUS } from '@/shared/theme';

/** Square, so that a page of any proportions fits at any rotation. */
export function PageThumbnail({ page, size }: { page: ScanPage; size: number }): ReactElement {
  const styles = useStyles();
  const uri = useFileUri(page.file).data;
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {uri && (
        <Image
          source={{ uri }}
          resizeMode="contain"
          resizeMethod="resize"
          style={[styles.image, { transform: [{ rotate: `${page.rotation}deg` }] }]}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    padding: 6,
    borderRadius: RADIUS.control,
    backgroundColor: colors.fillStrong,
    pointerEvents: 'none',
  },
  image: { flex: 1 },
}));
