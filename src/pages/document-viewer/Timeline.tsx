import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RouteChip } from '@/entities/document';
import type { RouteTimeline, RoutingStepEntry } from '@/shared/api';
import { useFormatters } from '@/shared/i18n';
import { createThemedStyles, GUTTER, RADIUS } from '@/shared/theme';
import { Icon, Text } from '@/shared/ui';

const STATUS_ICONS = {
  submitted: 'upload',
  approved: 'check',
  rejected: 'close',
  active: 'clock',
  pending: 'user',
  skipped: 'minus',
  reassigned: 'forward',
} as const;
const MARKER_COLORS: Partial<Record<Status, 'background' | 'onBadge'>> = {
  submitted: 'background',
  approved: 'background',
  rejected: 'onBadge',
};

type Status = keyof typeof STATUS_ICONS;
type EventProps = {
  status: Status;
  name: string;
  time: string | null;
  comment?: string | null;
  isLast?: boolean;
};

function getStatus(step: RoutingStepEntry, activeStep: RoutingStepEntry | undefined): Status {
  if (step.isReassigned) {
    return 'reassigned';
  }
  return step === activeStep ? 'active' : step.state;
}

function TimelineEvent({ status, name, time, comment, isLast }: EventProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime, joinParts } = useFormatters();
  const styles = useStyles();
  const markerColor = MARKER_COLORS[status];
  return (
    <View accessible style={styles.event}>
      <View style={styles.rail}>
        <View
          style={[
            styles.marker,
            markerColor && styles.doneMarker,
            status === 'active' && styles.activeMarker,
            status === 'rejected' && styles.rejectedMarker,
          ]}
        >
          <Icon name={STATUS_ICONS[status]} size={18} color={markerColor} />
        </View>
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={styles.texts}>
        <Text variant="title">{name}</Text>
        <Text variant="secondary">{t(`documents.route.status.${status}`)}</Text>
        {time ? <Text variant="secondary">{joinParts(formatDate(time), formatTime(time))}</Text> : null}
        {comment ? (
          <View style={styles.comment}>
            <Text align="content">{comment}</Text>
          </View>
        ) : null}
      </View>
    </View>
  );
}

export function Timeline({ route }: { route: RouteTimeline }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const activeStep = route.steps.find(step => step.state === 'pending');
  return (
    <View style={styles.timeline} testID="timeline">
      <View style={styles.heading}>
        <Text variant="title">{t('documents.viewer.version', { number: route.version })}</Text>
        <RouteChip state={route.state} />
      </View>
      <TimelineEvent status="submitted" name={route.submitter.displayName} time={route.createdAt} />
      {route.steps.map((step, index) => (
        <TimelineEvent
          key={step.id}
          status={getStatus(step, activeStep)}
          name={step.approver.displayName}
          time={step.actedAt}
          comment={step.comment}
          isLast={index === route.steps.length - 1}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  timeline: { paddingHorizontal: GUTTER, paddingTop: 4 },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingBottom: 12 },
  event: { flexDirection: 'row', gap: 12 },
  rail: { width: 44, alignItems: 'center' },
  marker: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 17,
    backgroundColor: colors.fillStrong,
  },
  doneMarker: { backgroundColor: colors.foreground },
  activeMarker: { borderWidth: 2, borderColor: colors.foreground, backgroundColor: colors.background },
  rejectedMarker: { backgroundColor: colors.badge },
  line: { flex: 1, width: 2, backgroundColor: colors.fillStrong },
  texts: { flex: 1, paddingBottom: 16 },
  comment: {
    marginTop: 6,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
    backgroundColor: colors.fillSubtle,
  },
}));
