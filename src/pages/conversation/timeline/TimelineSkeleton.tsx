import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, GUTTER } from '@/shared/theme';

const TEXT_WIDTHS = ['85%', '55%', '100%', '70%', '45%', '90%', '60%'] as const;

/** Placeholders in the shape of log lines. */
export function TimelineSkeleton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.container}>
      {TEXT_WIDTHS.map(width => (
        <View key={width} style={styles.line}>
          <View style={styles.time} />
          <View style={styles.content}>
            <View style={styles.sender} />
            <View style={[styles.text, { width }]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  line: { flexDirection: 'row', gap: 12, paddingHorizontal: GUTTER, paddingVertical: 12 },
  time: { width: 44, height: 12, backgroundColor: colors.fillSubtle },
  content: { flex: 1, gap: 10 },
  sender: { width: '40%', height: 12, backgroundColor: colors.fillStrong },
  text: { height: 12, backgroundColor: colors.fillSubtle },
}));
