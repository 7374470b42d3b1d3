import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNotificationPermission, useNotifier } from '@/entities/notification';
import { useServices } from '@/shared/services';
import { createThemedStyles, GUTTER, RADIUS } from '@/shared/theme';
import { Button, Icon, Text } from '@/shared/ui';

/** Explains the permission before the system asks. `showsDenial` also shows the way back after a refusal. */
export function NotificationPermissionNotice({
  showsDenial,
}: {
  showsDenial?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { notifications } = useServices();
  const notifier = useNotifier();
  const permission = useNotificationPermission();
  if (permission !== 'undetermined' && !(permission === 'denied' && showsDenial)) {
    return null;
  }
  const isDenied = permission === 'denied';
  return (
    <View style={styles.notice}>
      <View style={styles.message}>
        <Icon name={isDenied ? 'bell-off' : 'bell'} />
        <Text variant="secondary" color="foreground" style={styles.text}>
          {t(`activity.permission.${permission}`)}
        </Text>
      </View>
      <Button
        isCompact
        variant="outline"
        label={t(isDenied ? 'common.openSettings' : 'activity.permission.allow')}
        onPress={() => (isDenied ? notifications.openSettings() : notifier.requestPermission())}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  notice: {
    gap: 10,
    marginHorizontal: GUTTER,
    marginVertical: 8,
    padding: 12,
    borderRadius: RADIUS.control,
    backgroundColor: colors.fillSubtle,
  },
  message: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
}));
