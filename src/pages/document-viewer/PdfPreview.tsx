import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices, type PdfViewProps } from '@/shared/services';
import { createThemedStyles, RADIUS } from '@/shared/theme';
import { IconButton, Text } from '@/shared/ui';

const MAX_ZOOM = 3;
const ZOOM_STEP = 0.5;

export function PdfPreview(props: Pick<PdfViewProps, 'uri' | 'initialPageNumber' | 'onError'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { PdfView } = useServices();
  const [zoom, setZoom] = useState(1);
  const [pageNumber, setPageNumber] = useState(props.initialPageNumber);
  const [pageCount, setPageCount] = useState(0);

  function updatePosition(visiblePageNumber: number, loadedPageCount: number): void {
    setPageNumber(visiblePageNumber);
    setPageCount(loadedPageCount);
  }

  return (
    <>
      <PdfView {...props} zoom={zoom} onPageChange={updatePosition} />
      {pageCount > 0 && (
        <View style={styles.toolbar}>
          <IconButton
            icon="zoom-out"
            label={t('documents.viewer.zoomOut')}
            isDisabled={zoom === 1}
            onPress={() => setZoom(zoom - ZOOM_STEP)}
          />
          <Text variant="secondary" color="foreground">
            {t('documents.viewer.page', { number: pageNumber, total: pageCount })}
          </Text>
          <IconButton
            icon="zoom-in"
            label={t('documents.viewer.zoomIn')}
            isDisabled={zoom === MAX_ZOOM}
            onPress={() => setZoom(zoom + ZOOM_STEP)}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  toolbar: {
    position: 'absolute',
    bottom: 12,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderWidth: 2,
    borderRadius: RADIUS.card,
    borderColor: colors.foreground,
    backgroundColor: colors.background,
  },
}));
