import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocumentList } from '@/entities/document';
import { getPageItems } from '@/shared/api';
import type { ScreenProps } from '@/shared/navigation';
import { EmptyState, QueryList, Screen, ScreenHeader } from '@/shared/ui';
import { ManagedDocumentRow } from './ManagedDocumentRow';
import { RoutedCard } from './RoutedCard';

export function DocumentListScreen({ route }: ScreenProps<'DocumentList'>): ReactElement {
  const { t } = useTranslation();
  const { list } = route.params;
  const query = useDocumentList(list);
  const Row = list === 'routed' ? RoutedCard : ManagedDocumentRow;
  return (
    <Screen header={<ScreenHeader title={t(`documents.library.${list}`)} />}>
      <QueryList
        query={query}
        items={getPageItems(query.data)}
        keyExtractor={document => document.id}
        renderItem={({ item }) => <Row document={item} />}
        empty={
          <EmptyState
            illustration="content-files-note"
            title={t('documents.library.emptyTitle')}
            message={t('documents.library.emptyListMessage')}
          />
        }
      />
    </Screen>
  );
}
