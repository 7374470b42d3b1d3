import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LibraryDocument } from '@/shared/api';
import { useFormatters } from '@/shared/i18n';
import { isolateText } from '@/shared/lib';
import { useAppNavigation } from '@/shared/navigation';
import { DetailRow, Text, Tile } from '@/shared/ui';
import { getDocumentIcon, getDocumentTitle, getFileType } from './file-names';
import { RouteChip, useDescribeRoute } from './RouteChip';

/** The page count or file type, and the size. */
export function useDescribeFile(): (
  file: Pick<LibraryDocument, 'name' | 'pageCount' | 'sizeBytes'>,
) => string {
  const { t } = useTranslation();
  const { formatFileSize, joinParts } = useFormatters();
  return ({ name, pageCount, sizeBytes }) => {
    const fileType = getFileType(name);
    return joinParts(
      pageCount ? t('documents.pageCount', { count: pageCount }) : fileType && isolateText(fileType),
      formatFileSize(sizeBytes),
    );
  };
}

type DocumentRowProps = { document: LibraryDocument; onLongPress?: () => void };

export function DocumentRow({ document, onLongPress }: DocumentRowProps): ReactElement {
  const { formatRecentTime } = useFormatters();
  const navigation = useAppNavigation();
  const describeFile = useDescribeFile();
  const describeRoute = useDescribeRoute();
  const { route } = document;
  return (
    <DetailRow
      title={getDocumentTitle(document.name)}
      subtitle={route?.nextApprover ? describeRoute(route) : describeFile(document)}
      leading={<Tile icon={getDocumentIcon(document.mime)} />}
      detail={
        route && !route.nextApprover ? (
          <RouteChip state={route.state} />
        ) : (
          <Text variant="secondary">{formatRecentTime(document.updatedAt)}</Text>
        )
      }
      onPress={() => navigation.navigate('Document', { documentId: document.id })}
      onLongPress={onLongPress}
    />
  );
}
