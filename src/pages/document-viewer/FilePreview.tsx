import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { isViewableImage } from '@/entities/document';
import { useServices } from '@/shared/services';
import { createThemedStyles } from '@/shared/theme';
import { EmptyState, ZoomableImage } from '@/shared/ui';
import type { DocumentFile } from './document-file';
import { PdfPreview } from './PdfPreview';

export function FilePreview({
  file,
  uri,
  initialPageNumber,
}: DocumentFile & { initialPageNumber: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { files } = useServices();
  const [isUnreadable, setIsUnreadable] = useState(false);
  const opening = useMutation({ mutationFn: () => files.openFile(file) });
  const isPdf = file.mime === 'application/pdf';

  if (!isUnreadable && (isPdf || isViewableImage(file.mime))) {
    return (
      <View style={styles.backdrop}>
        {isPdf ? (
          <PdfPreview uri={uri} initialPageNumber={initialPageNumber} onError={() => setIsUnreadable(true)} />
        ) : (
          <ZoomableImage uri={uri} label={file.name} onError={() => setIsUnreadable(true)} />
        )}
      </View>
    );
  }
  const reason = isUnreadable ? 'unreadable' : 'noPreview';
  return (
    <ScrollView contentContainerStyle={styles.message}>
      <EmptyState
        illustration={isUnreadable ? 'interface-essential-lock' : 'content-files-note'}
        title={t(`documents.viewer.${reason}Title`)}
        message={t(`documents.viewer.${reason}Message`)}
        action={{ label: t('documents.viewer.open'), icon: 'external-link', onPress: () => opening.mutate() }}
      />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: { flex: 1, overflow: 'hidden', backgroundColor: colors.fillStrong },
  message: { flexGrow: 1 },
}));
