import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getMessagePreview } from '@/entities/chat';
import type { MessageQuote } from '@/shared/api';
import { createThemedStyles } from '@/shared/theme';
import { Text } from '@/shared/ui';

export function Quote({ quote, label }: { quote: MessageQuote; label?: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.quote}>
      <Text variant="label" numberOfLines={1}>
        {label ?? quote.sender.displayName}
      </Text>
      <Text variant="secondary" numberOfLines={1}>
        {getMessagePreview(quote)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  quote: {
    flexShrink: 1,
    marginVertical: 4,
    paddingStart: 8,
    borderStartWidth: 2,
    borderColor: colors.foreground,
  },
}));
