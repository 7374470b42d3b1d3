import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Breadcrumbs, getDocumentIcon, getDocumentTitle, useDocument } from '@/entities/document';
import type { LibraryDocumentDetail } from '@/shared/api';
import { useFormatters } from '@/shared/i18n';
import { isolateText } from '@/shared/lib';
import { useAppNavigation, type ScreenProps } from '@/shared/navigation';
import { GUTTER } from '@/shared/theme';
import { Chip, ListRow, QueryView, Screen, ScreenHeader, SectionLabel, Text, Tile } from '@/shared/ui';
import { Timeline } from './Timeline';

function DocumentDetails({ document }: { document: LibraryDocumentDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatFileSize, joinParts } = useFormatters();
  const navigation = useAppNavigation();
  return (
    <>
      <Text variant="heading" style={styles.name}>
        {getDocumentTitle(document.name)}
      </Text>
      {document.routes.length > 0 && <SectionLabel>{t('documents.details.approvals')}</SectionLabel>}
      {document.routes.map(route => (
        <Timeline key={route.id} route={route} />
      ))}
      <SectionLabel>{t('documents.details.versions')}</SectionLabel>
      {document.versions.map(({ number, mime, uploader, createdAt, sizeBytes }) => (
        <ListRow
          key={number}
          title={t('documents.viewer.version', { number })}
          subtitle={joinParts(
            formatDate(createdAt),
            formatFileSize(sizeBytes),
            isolateText(uploader.displayName),
          )}
          leading={<Tile icon={getDocumentIcon(mime)} />}
          trailing={
            document.versions.length > 1 &&
            number === document.version && <Chip label={t('documents.details.current')} />
          }
          onPress={() => navigation.push('Document', { documentId: document.id, version: number })}
        />
      ))}
      {document.folders.length > 0 && (
        <>
          <SectionLabel>{t('documents.details.location')}</SectionLabel>
          <Breadcrumbs folders={document.folders} />
        </>
      )}
    </>
  );
}

export function DocumentDetailsScreen({ route }: ScreenProps<'DocumentDetails'>): ReactElement {
  const { t } = useTranslation();
  const query = useDocument(route.params.documentId);
  return (
    <Screen layout="scroll" header={<ScreenHeader title={t('documents.details.title')} />}>
      <QueryView query={query}>{document => <DocumentDetails document={document} />}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  name: { paddingHorizontal: GUTTER },
});
