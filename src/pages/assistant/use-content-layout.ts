import { StyleSheet, type ViewStyle } from 'react-native';
import { useDirection } from '@/shared/appearance';
import type { Direction } from '@/shared/lib';

export type ContentLayout = { isRtl: boolean; align: 'start' | 'end'; row: ViewStyle };

/** Lays out content in its own direction, which differs from the interface's after a question in the other language. */
export function useContentLayout(direction: Direction | null): ContentLayout {
  const layoutDirection = useDirection();
  const contentDirection = direction ?? layoutDirection;
  const isReversed = contentDirection !== layoutDirection;
  return {
    isRtl: contentDirection === 'rtl',
    align: isReversed ? 'end' : 'start',
    row: isReversed ? styles.reversedRow : styles.row,
  };
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  reversedRow: { flexDirection: 'row-reverse' },
});
