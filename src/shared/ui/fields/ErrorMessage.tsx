import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../icons/Icon';
import { Text } from '../Text';

export function ErrorMessage({ message }: { message: string }): ReactElement {
  return (
    <View accessible role="alert" aria-live="polite" style={styles.row}>
      <Icon name="square-alert" size={16} color="danger" />
      <Text variant="secondary" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  message: { flex: 1 },
});
