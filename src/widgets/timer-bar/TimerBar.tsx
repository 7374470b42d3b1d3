import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRunningTimer } from '@/entities/timer';
import { useTimerControls } from '@/features/control-timer';
import { useFormatters } from '@/shared/i18n';
import { useNow } from '@/shared/lib';
import { useAppNavigation } from '@/shared/navigation';
import { createThemedStyles, RADIUS, TOUCH_TARGET, useIsLargeText } from '@/shared/theme';
import { Icon, Text, Touchable } from '@/shared/ui';
import { useLongTimerWarning } from './use-long-timer-warning';

/** The only component that a tick re-renders. */
function ElapsedTime({ startedAt }: { startedAt: string }): ReactElement {
  const elapsedSeconds = Math.max(0, (useNow(1000) - Date.parse(startedAt)) / 1000);
  return (
    <Text role="timer" variant="title" color="background" maxFontSizeMultiplier={1.3}>
      {useFormatters().formatSeconds(elapsedSeconds, { showsHours: true })}
    </Text>
  );
}

export function TimerBar(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const navigation = useAppNavigation();
  const { stop } = useTimerControls();
  const running = useRunningTimer();
  useLongTimerWarning(running);
  if (!running) {
    return null;
  }
  const { projectId, taskId } = running;
  return (
    <View style={styles.bar} testID="timer-bar">
      <Touchable
        onPress={() =>
          taskId ? navigation.navigate('Task', { taskId }) : navigation.navigate('Project', { projectId })
        }
        style={styles.summary}
      >
        <Icon name="clock" size={20} color="background" />
        <View style={isLargeText ? styles.twoLines : styles.oneLine}>
          <Text
            color="background"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={!isLargeText && styles.name}
          >
            {running.projectName}
          </Text>
          <ElapsedTime key={running.id} startedAt={running.startedAt} />
        </View>
      </Touchable>
      <Touchable aria-label={t('projects.timer.stop')} onPress={stop} style={styles.stopButton}>
        <Icon name="stop" color="background" />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    marginHorizontal: 12,
    marginTop: 4,
    borderRadius: RADIUS.control,
    backgroundColor: colors.foreground,
  },
  summary: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingStart: 12,
  },
  oneLine: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  twoLines: { flex: 1, paddingVertical: 2 },
  name: { flex: 1 },
  stopButton: { width: 48, alignItems: 'center', justifyContent: 'center' },
}));
