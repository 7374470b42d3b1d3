import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useLanguage } from '@/shared/appearance';
import { useFormatters } from '@/shared/i18n';
import { createThemedStyles, GUTTER } from '@/shared/theme';
import { Text } from '@/shared/ui';

type LogLineProps = {
  sentAt: string;
  /** Absent when the line continues the previous sender's run. */
  senderName?: string;
  onPressSender?: () => void;
  isOwn: boolean;
  isHighlighted?: boolean;
  children: ReactNode;
};

/** The layout of a message: its time in the margin, and its sender and content beside it. */
export function LogLine({
  sentAt,
  senderName,
  onPressSender,
  isOwn,
  isHighlighted,
  children,
}: LogLineProps): ReactElement {
  const { formatTime } = useFormatters();
  const styles = useStyles();
  const isArabic = useLanguage() === 'ar';
  return (
    <View style={[styles.line, isOwn && styles.own, isHighlighted && styles.highlighted]}>
      <Text
        variant="caption"
        maxFontSizeMultiplier={1.3}
        style={isArabic ? styles.arabicTime : styles.latinTime}
      >
        {`[${formatTime(sentAt)}]`}
      </Text>
      <View style={styles.content}>
        {senderName !== undefined && (
          <Text
            variant="title"
            numberOfLines={1}
            onPress={onPressSender}
            suppressHighlighting
            style={styles.sender}
          >
            {senderName}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  line: { flexDirection: 'row', gap: 10, paddingHorizontal: GUTTER, paddingVertical: 6 },
  own: { backgroundColor: colors.fillSubtle },
  highlighted: { backgroundColor: colors.fillStrong },
  latinTime: { paddingTop: 3 },
  arabicTime: { minWidth: 42, paddingTop: 4 },
  content: { flex: 1, gap: 2 },
  sender: { alignSelf: 'flex-start', maxWidth: '100%' },
}));
