import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SkeletonRows } from '@/shared/ui';

export function TimelineSkeleton(): ReactElement {
  return (
    <View style={styles.container}>
      <SkeletonRows />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
});
