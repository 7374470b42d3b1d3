import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProfile } from '@/entities/account';
import { checkAvailability, unwrapData, type UserSummary } from '@/shared/api';
import { useLanguage } from '@/shared/appearance';
import { useFormatters } from '@/shared/i18n';
import { isolateText, isWeekend } from '@/shared/lib';
import { createThemedStyles, RADIUS } from '@/shared/theme';
import { Icon, Text, type IconName } from '@/shared/ui';
import type { Slot } from './form-values';
import { listOverlappingPrayers } from './prayer-times';

type SlotWarningsProps = { slot: Slot; invitees: UserSummary[]; meetingId?: string };

function Note({ icon, text }: { icon: IconName; text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.note}>
      <Icon name={icon} size={18} />
      <Text variant="secondary" color="foreground" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

/** Advice only: none of these prevents saving. */
export function SlotWarnings({ slot, invitees, meetingId }: SlotWarningsProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime, getCalendarDay, joinParts } = useFormatters();
  const styles = useStyles();
  const { id: userId, organization } = useProfile();
  const city = organization.location[useLanguage() === 'ar' ? 'arabicName' : 'englishName'];
  const body = { ...slot, ignoredMeetingId: meetingId };
  const { data, isError } = useQuery({
    queryKey: ['meetings', 'availability', body],
    queryFn: ({ signal }) => unwrapData(checkAvailability({ body, signal })),
    meta: { isTransient: true },
  });

  const prayers = listOverlappingPrayers(Date.parse(slot.startAt), Date.parse(slot.endAt), organization);
  const busyNames = invitees
    .filter(({ id }) => data?.busyUserIds.includes(id))
    .map(user => isolateText(user.displayName));

  return (
    <View aria-live="polite" style={styles.notes}>
      {isWeekend(getCalendarDay(slot.startAt), organization.weekStart) && (
        <Note icon="calendar-alert" text={t('meetings.warnings.weekend')} />
      )}
      {prayers.map(({ name, timeMs }) => (
        <Note
          key={timeMs}
          icon="moon"
          text={t('meetings.warnings.prayer', {
            prayer: t(`meetings.prayers.${name}`),
            time: formatTime(timeMs),
            city,
          })}
        />
      ))}
      {data?.busyUserIds.includes(userId) && (
        <Note icon="square-alert" text={t('meetings.warnings.ownConflict')} />
      )}
      {busyNames.length > 0 && (
        <Note icon="users" text={`${t('meetings.warnings.busy')} ${joinParts(...busyNames)}`} />
      )}
      {data?.busyUserIds.length === 0 && (
        <Note
          icon="check"
          text={t(invitees.length > 0 ? 'meetings.warnings.allFree' : 'meetings.warnings.free')}
        />
      )}
      {!data && (
        <Note icon="clock" text={t(isError ? 'meetings.warnings.unknown' : 'meetings.warnings.checking')} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  notes: {
    gap: 8,
    padding: 12,
    borderWidth: 2,
    borderRadius: RADIUS.control,
    borderColor: colors.fillStrong,
  },
  note: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
}));
