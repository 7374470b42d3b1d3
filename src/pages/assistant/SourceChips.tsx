import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AssistantSource } from '@/shared/api';
import { useAppNavigation } from '@/shared/navigation';
import { Chip, Text, type IconName } from '@/shared/ui';
import type { ContentLayout } from './use-content-layout';

const SOURCE_ICONS: Record<AssistantSource['type'], IconName> = {
  announcement: 'megaphone',
  conversation: 'message-text',
  document: 'file-text',
  meeting: 'calendar',
  message: 'message-text',
  person: 'user',
  project: 'briefcase',
  task: 'checkbox-on',
  timesheet: 'clock',
  week: 'clock',
};

function openSource(navigation: ReturnType<typeof useAppNavigation>, source: AssistantSource): void {
  const { id } = source;
  switch (source.type) {
    case 'announcement':
      return navigation.navigate('Announcement', { announcementId: id });
    case 'conversation':
    case 'message':
      return navigation.navigate('Conversation', {
        conversationId: source.conversationId ?? id,
        sequence: source.sequence ?? undefined,
      });
    case 'document':
      return navigation.navigate('Document', { documentId: id, pageNumber: source.page ?? undefined });
    case 'meeting':
      return navigation.navigate('Meeting', { meetingId: id });
    case 'person':
      return navigation.navigate('Colleague', { userId: id });
    case 'project':
      return navigation.navigate('Project', { projectId: id });
    case 'task':
      return navigation.navigate('Task', { taskId: id });
    case 'timesheet':
      return navigation.navigate('TimesheetReview', { timesheetId: id });
    case 'week':
      return navigation.navigate(
        'Home',
        { screen: 'Projects', params: { segment: 'timesheet', date: id } },
        { pop: true },
      );
  }
}

type SourceChipsProps = { sources: AssistantSource[]; layout: ContentLayout };

export function SourceChips({ sources, layout }: SourceChipsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View>
      <Text variant="label" align={layout.align} style={styles.label}>
        {t('assistant.sources')}
      </Text>
      <View style={[layout.row, styles.chips]}>
        {sources.map(source => (
          <Chip
            key={source.id}
            icon={SOURCE_ICONS[source.type]}
            label={
              source.page
                ? t('assistant.sourcePage', { title: source.title, page: source.page })
                : source.title
            }
            onPress={() => openSource(navigation, source)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { textTransform: 'uppercase' },
  chips: { flexWrap: 'wrap', columnGap: 6 },
});
