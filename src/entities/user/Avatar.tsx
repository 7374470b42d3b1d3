import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { useFileUri } from '@/entities/file';
import { hasArabicScript } from '@/shared/lib';
import { createThemedStyles } from '@/shared/theme';
import { Text } from '@/shared/ui';

type AvatarProps = {
  user: { displayName: string; avatarUrl?: string | null };
  size?: number;
  isOnline?: boolean;
};

/** Two Arabic initials would join into a word, so an Arabic name has one. */
function getInitials(displayName: string): string {
  const initials = displayName
    .trim()
    .split(/\s+/)
    .map(word => [...word][0]);
  return initials
    .slice(0, hasArabicScript(displayName) ? 1 : 2)
    .join('')
    .toUpperCase();
}

export function Avatar({ user, size = 44, isOnline }: AvatarProps): ReactElement {
  const styles = useStyles();
  const photoUri = useFileUri(
    user.avatarUrl ? { url: user.avatarUrl, name: 'avatar.jpg', mime: 'image/jpeg' } : null,
  ).data;
  const fontSize = Math.round(size * 0.33);
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <Text
        variant="title"
        align="center"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.6 }}
      >
        {getInitials(user.displayName)}
      </Text>
      {photoUri && <Image source={{ uri: photoUri }} alt="" style={styles.photo} />}
      {isOnline && <View style={styles.presenceDot} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  circle: { justifyContent: 'center', borderRadius: 999, backgroundColor: colors.fillStrong },
  photo: { position: 'absolute', inset: 0, borderRadius: 999, backgroundColor: colors.background },
  presenceDot: {
    position: 'absolute',
    end: -2,
    bottom: -2,
    width: 16,
    height: 16,
    borderWidth: 2,
    borderRadius: 8,
    borderColor: colors.background,
    backgroundColor: colors.foreground,
  },
}));
