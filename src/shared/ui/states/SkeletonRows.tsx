import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, GUTTER, RADIUS } from '@/shared/theme';

const TITLE_WIDTHS = ['55%', '40%', '65%', '45%', '60%', '35%'] as const;

export function SkeletonRows(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {TITLE_WIDTHS.map(width => (
        <View key={width} style={styles.row}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.title, { width }]} />
            <View style={styles.subtitle} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  tile: { width: 44, height: 44, borderRadius: RADIUS.control, backgroundColor: colors.fillStrong },
  lines: { flex: 1, gap: 8 },
  title: { height: 12, backgroundColor: colors.fillStrong },
  subtitle: { height: 10, width: '80%', backgroundColor: colors.fillSubtle },
}));
