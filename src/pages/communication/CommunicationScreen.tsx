import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TabProps } from '@/shared/navigation';
import { GUTTER } from '@/shared/theme';
import { SegmentedControl } from '@/shared/ui';
import { ChatList } from '@/widgets/chat-list';
import { MeetingList } from '@/widgets/meeting-list';
import { TabScreen } from '@/widgets/tab-screen';

const SEGMENTS = ['chats', 'meetings'] as const;

export function CommunicationScreen({ route, navigation }: TabProps<'Communication'>): ReactElement {
  const { t } = useTranslation();
  const segment = route.params?.segment ?? 'chats';
  return (
    <TabScreen
      title={t('common.tabs.Communication')}
      offlineMessage={segment === 'chats' ? t('chat.offline') : undefined}
    >
      <SegmentedControl
        options={SEGMENTS.map(value => ({ value, label: t(`common.segments.${value}`) }))}
        value={segment}
        onChange={value => navigation.setParams({ segment: value })}
        style={styles.segments}
      />
      {segment === 'chats' ? <ChatList /> : <MeetingList />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: GUTTER, marginBottom: 10 },
});
