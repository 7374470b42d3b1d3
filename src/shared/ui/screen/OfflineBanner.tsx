import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '@/shared/lib';
import { createThemedStyles, GUTTER } from '@/shared/theme';
import { Icon } from '../icons/Icon';
import { Text } from '../Text';

export function OfflineBanner({ message }: { message?: string }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useIsOnline()) {
    return null;
  }
  return (
    <View accessible role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cellular-signal-off" size={16} />
      <Text variant="secondary" color="foreground" style={styles.message}>
        {message ?? t('common.offline')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginBottom: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    backgroundColor: colors.fillStrong,
  },
  message: { flex: 1 },
}));
