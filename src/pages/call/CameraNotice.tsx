import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { CallSession } from '@/features/calling';
import { useServices } from '@/shared/services';
import { createThemedStyles, RADIUS } from '@/shared/theme';
import { Chip, Icon, IconButton, Text } from '@/shared/ui';

export function CameraNotice({ session: { devices } }: { session: CallSession }): ReactElement | null {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const styles = useStyles();
  const problem = useStore(devices.store, state => state.cameraProblem);
  if (!problem) {
    return null;
  }
  return (
    <View style={styles.notice}>
      <Icon name="video-off" size={20} />
      <View style={styles.content}>
        <Text role="alert" variant="secondary" color="foreground">
          {t(`meetings.call.cameraProblems.${problem}`)}
        </Text>
        {problem === 'denied' && (
          <Chip label={t('common.openSettings')} onPress={() => permissions.openSettings()} />
        )}
      </View>
      <IconButton icon="close" label={t('common.close')} onPress={() => devices.dismissCameraProblem()} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: 12,
    marginBottom: 8,
    paddingStart: 14,
    paddingVertical: 6,
    borderWidth: 2,
    borderRadius: RADIUS.card,
    borderColor: colors.fillStrong,
  },
  content: { flex: 1, alignItems: 'flex-start', paddingTop: 4 },
}));
