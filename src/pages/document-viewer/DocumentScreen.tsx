import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocument } from '@/entities/document';
import { isTransientError } from '@/shared/api';
import type { ScreenProps } from '@/shared/navigation';
import { QueryView, Screen, ScreenHeader } from '@/shared/ui';
import { useRevokedFileRemoval } from './document-file';
import { DocumentViewer } from './DocumentViewer';

export function DocumentScreen({ route }: ScreenProps<'Document'>): ReactElement {
  const { t } = useTranslation();
  const { documentId, version: versionNumber, pageNumber = 1 } = route.params;
  const query = useDocument(documentId);
  useRevokedFileRemoval(query);
  const document = query.error && !isTransientError(query.error) ? undefined : query.data;
  const version = document?.versions.find(({ number }) => number === (versionNumber ?? document.version));

  if (document && version) {
    return (
      <DocumentViewer
        key={`${documentId} ${version.number}`}
        document={document}
        version={version}
        initialPageNumber={pageNumber}
      />
    );
  }
  return (
    <Screen layout="scroll" header={<ScreenHeader title={t('documents.viewer.title')} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
