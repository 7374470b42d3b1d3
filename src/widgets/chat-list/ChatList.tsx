import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { useChat, useConversations, type LocalConversation } from '@/entities/chat';
import { ApiError } from '@/shared/api';
import { useIsOnline } from '@/shared/lib';
import { useAppNavigation } from '@/shared/navigation';
import { createThemedStyles, GUTTER, RADIUS, TOUCH_TARGET } from '@/shared/theme';
import {
  EmptyState,
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
  Icon,
  QueryList,
  Text,
  Touchable,
} from '@/shared/ui';
import { ConversationRow } from './ConversationRow';

/** In points at the default text size. Below it, the search shortcut takes its short label. */
const MIN_WIDTH_FOR_FULL_LABEL = 350;

function renderRow({ item }: { item: LocalConversation }): ReactElement {
  return <ConversationRow conversation={item} />;
}

function Shortcuts(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  return (
    <View style={styles.shortcuts}>
      <Touchable
        aria-label={t('chat.searchMessages')}
        onPress={() => navigation.navigate('MessageSearch')}
        style={[styles.shortcut, styles.search]}
      >
        <Icon name="search" color="textSecondary" />
        <Text color="textSecondary">
          {t(width / fontScale < MIN_WIDTH_FOR_FULL_LABEL ? 'chat.search' : 'chat.searchMessages')}
        </Text>
      </Touchable>
      <Touchable onPress={() => navigation.navigate('Starred')} style={styles.shortcut}>
        <Icon name="star" />
        <Text>{t('chat.starred')}</Text>
      </Touchable>
    </View>
  );
}

export function ChatList(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { sync } = useChat();
  const conversations = useConversations();
  const { hasListed, error } = useStore(sync.status);
  const offlineError = useIsOnline() ? null : new ApiError('offline');
  const hasConversations = conversations.length > 0;
  const startChat = (): void => navigation.navigate('NewChat');
  const refetch = (): Promise<void> => sync.catchUp();
  return (
    <View style={styles.container}>
      {hasConversations && <Shortcuts />}
      <QueryList
        query={
          hasListed || hasConversations
            ? { data: conversations, error: null, refetch }
            : { data: undefined, error: error ?? offlineError, refetch }
        }
        items={conversations}
        keyExtractor={conversation => conversation.id}
        renderItem={renderRow}
        contentContainerStyle={styles.list}
        empty={
          <EmptyState
            illustration="interface-essential-message"
            title={t('chat.empty.title')}
            message={t('chat.empty.message')}
            action={{ label: t('chat.newChat'), icon: 'plus', onPress: startChat }}
          />
        }
      />
      {hasConversations && <FloatingButton icon="plus" label={t('chat.newChat')} onPress={startChat} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { flex: 1 },
  list: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingHorizontal: GUTTER, paddingBottom: 6 },
  shortcut: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    borderRadius: RADIUS.control,
    backgroundColor: colors.fillSubtle,
  },
  search: { flexGrow: 1 },
}));
