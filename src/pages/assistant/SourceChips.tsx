import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { openTarget } from '@/entities/activity';
import { getDocumentTitle } from '@/entities/document';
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
  task: 'checklist',
  timesheet: 'clock',
  week: 'clock',
};

function openSource(navigation: ReturnType<typeof useAppNavigation>, source: AssistantSource): void {
  const { id } = source;
  switch (source.type) {
    case 'document':
      return navigation.navigate('Document', { documentId: id, pageNumber: source.page ?? undefined });
    case 'message':
      return openTarget({
        refType: 'conversation',
        refId: source.conversationId ?? id,
        sequence: source.sequence ?? undefined,
      });
    case 'person':
      return navigation.navigate('Colleague', { userId: id });
    case 'project':
      return navigation.navigate('Project', { projectId: id });
    case 'week':
      return navigation.navigate(
        'Home',
        { screen: 'Projects', params: { segment: 'timesheet', date: id } },
        { pop: true },
      );
    default:
      return openTarget({ refType: source.type, refId: id });
  }
}

type SourceChipsProps = { sources: AssistantSource[]; layout: ContentLayout };

export function SourceChips({ sources, layout }: SourceChipsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function getLabel({ type, title, page }: AssistantSource): string {
    const name = type === 'document' ? getDocumentTitle(title) : title;
    return page ? t('assistant.sourcePage', { title: name, page }) : name;
  }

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
            label={getLabel(source)}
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
