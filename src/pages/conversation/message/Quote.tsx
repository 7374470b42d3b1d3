import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '@/entities/account';
import { getMessagePreview } from '@/entities/chat';
import type { MessageQuote } from '@/shared/api';
import { createThemedStyles } from '@/shared/theme';
import { Text } from '@/shared/ui';

export function Quote({ quote, label }: { quote: MessageQuote; label?: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const senderName = quote.sender.id === useAccount().userId ? t('common.you') : quote.sender.displayName;
  return (
    <View style={styles.quote}>
      <Text variant="label" numberOfLines={1}>
        {label ?? senderName}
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
