import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '@/shared/appearance';
import { useFormatters } from '@/shared/i18n';
import { createThemedStyles, GUTTER, TOUCH_TARGET } from '@/shared/theme';
import { Text, Touchable } from '@/shared/ui';

export const LINE_PADDING = 7;

type LineActions = { isExpanded: boolean; onToggle: () => void; onOpenMenu: () => void };

type LogLineProps = {
  sentAt: string;
  /** Absent when the line continues the previous sender's run. */
  senderName?: string;
  /** Makes the margin a button, through which a screen reader reaches the actions. */
  actions?: LineActions;
  isOwn: boolean;
  isHighlighted?: boolean;
  children: ReactNode;
};

function TimeMargin({ sentAt, actions }: Pick<LogLineProps, 'sentAt' | 'actions'>): ReactElement {
  const { t } = useTranslation();
  const { formatTime, joinParts } = useFormatters();
  const styles = useStyles();
  const isArabic = useLanguage() === 'ar';
  const time = formatTime(sentAt);
  const label = (
    <Text
      variant="caption"
      maxFontSizeMultiplier={1.3}
      style={isArabic ? styles.arabicTime : styles.latinTime}
    >
      {`[${time}]`}
    </Text>
  );
  if (!actions) {
    return <View style={styles.margin}>{label}</View>;
  }
  return (
    <Touchable
      aria-label={joinParts(t('chat.actions.label'), time)}
      aria-expanded={actions.isExpanded}
      accessibilityActions={[{ name: 'longpress', label: t('chat.actions.more') }]}
      onAccessibilityAction={actions.onOpenMenu}
      onPress={actions.onToggle}
      onLongPress={actions.onOpenMenu}
      style={styles.margin}
    >
      {label}
    </Touchable>
  );
}

/** The layout of a message: its time in the margin, and its sender and content beside it. */
export function LogLine({
  sentAt,
  senderName,
  actions,
  isOwn,
  isHighlighted,
  children,
}: LogLineProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.line, isOwn && styles.own, isHighlighted && styles.highlighted]}>
      <TimeMargin sentAt={sentAt} actions={actions} />
      <View style={styles.content}>
        {senderName !== undefined && (
          <Text variant="title" numberOfLines={1}>
            {senderName}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  line: { minHeight: TOUCH_TARGET, flexDirection: 'row', paddingEnd: GUTTER },
  own: { backgroundColor: colors.fillSubtle },
  highlighted: { backgroundColor: colors.fillStrong },
  margin: { paddingStart: GUTTER, paddingEnd: 10, paddingVertical: LINE_PADDING },
  latinTime: { paddingTop: 3 },
  arabicTime: { minWidth: 42, paddingTop: 4 },
  content: { flex: 1, gap: 2, paddingVertical: LINE_PADDING },
}));
