import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConversation } from '@/entities/chat';
import { GUTTER } from '@/shared/theme';
import { Badge, IconButton } from '@/shared/ui';

type JumpToLatestButtonProps = { conversationId: string; onPress: () => void };

export function JumpToLatestButton({ conversationId, onPress }: JumpToLatestButtonProps): ReactElement {
  const { t } = useTranslation();
  const unreadCount = useConversation(conversationId, conversation => conversation?.unreadCount ?? 0);
  return (
    <View style={styles.button}>
      <IconButton variant="filled" icon="chevron-down" label={t('chat.jumpToLatest')} onPress={onPress} />
      <View style={styles.badge}>
        <Badge count={unreadCount} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', end: GUTTER - 4, bottom: 12 },
  badge: { position: 'absolute', top: -8, end: -4, pointerEvents: 'none' },
});
