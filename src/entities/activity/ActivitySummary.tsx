import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '@/shared/i18n';
import { createThemedStyles, GUTTER, useIsLargeText } from '@/shared/theme';
import { Text, Tile, type IconName } from '@/shared/ui';

type ActivitySummaryProps = {
  icon: IconName;
  title: string;
  body: string;
  time: string;
  /** Without it, the row shows no read state. */
  isRead?: boolean;
  children?: ReactNode;
};

export function ActivitySummary({
  icon,
  title,
  body,
  time,
  isRead,
  children,
}: ActivitySummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const timeText = (
    <Text variant="caption" style={styles.time}>
      {formatRecentTime(time)}
    </Text>
  );
  return (
    <View style={styles.row}>
      <Tile icon={icon} />
      <View style={styles.content}>
        <View style={styles.line}>
          <Text variant={isRead ? 'body' : 'title'} numberOfLines={3} style={styles.text}>
            {title}
          </Text>
          {!isLargeText && timeText}
        </View>
        <View style={styles.line}>
          <Text variant="secondary" numberOfLines={2} style={styles.text}>
            {body}
          </Text>
          {isRead === false && <View role="img" aria-label={t('activity.unread')} style={styles.unreadDot} />}
        </View>
        {isLargeText && timeText}
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: GUTTER, paddingVertical: 10 },
  content: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', gap: 10 },
  text: { flex: 1 },
  time: { marginTop: 3 },
  unreadDot: { width: 10, height: 10, marginTop: 4, borderRadius: 5, backgroundColor: colors.badge },
}));
