import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LibraryDocument } from '@/shared/api';
import { useFormatters } from '@/shared/i18n';
import { isolateText } from '@/shared/lib';
import { useAppNavigation } from '@/shared/navigation';
import { GUTTER } from '@/shared/theme';
import { Text, Tile, Touchable } from '@/shared/ui';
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

/** The name has the row's whole width, because names often differ only at their end. */
export function DocumentRow({ document, onLongPress }: DocumentRowProps): ReactElement {
  const { formatRecentTime } = useFormatters();
  const navigation = useAppNavigation();
  const describeFile = useDescribeFile();
  const describeRoute = useDescribeRoute();
  const { route } = document;
  return (
    <Touchable
      onPress={() => navigation.navigate('Document', { documentId: document.id })}
      onLongPress={onLongPress}
      style={styles.row}
    >
      <Tile icon={getDocumentIcon(document.mime)} />
      <View style={styles.texts}>
        <Text variant="title" numberOfLines={2}>
          {getDocumentTitle(document.name)}
        </Text>
        <View style={styles.details}>
          <Text variant="secondary" style={styles.description}>
            {route?.nextApprover ? describeRoute(route) : describeFile(document)}
          </Text>
          {route && !route.nextApprover ? (
            <RouteChip state={route.state} />
          ) : (
            <Text variant="secondary">{formatRecentTime(document.updatedAt)}</Text>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  description: { flexShrink: 1 },
});
