import { useRef, type ReactElement } from 'react';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '@/shared/services';
import { createThemedStyles } from '@/shared/theme';
import { openLink } from '@/shared/ui';

const FIT_WIDTH = 0;
const MAX_PINCH_ZOOM = 6;
const WEB_LINK = /^https?:\/\//i;

export function PdfView({ uri, initialPageNumber, zoom, onPageChange, onError }: PdfViewProps): ReactElement {
  const visiblePageNumber = useRef(initialPageNumber);

  function reportPage(pageNumber: number, pageCount: number): void {
    visiblePageNumber.current = pageNumber;
    onPageChange(pageNumber, pageCount);
  }

  return (
    <Pdf
      source={{ uri }}
      page={initialPageNumber}
      scale={zoom}
      maxScale={MAX_PINCH_ZOOM}
      fitPolicy={FIT_WIDTH}
      trustAllCerts={false}
      // iOS reports no change of page for the first one, and Android loads the file again at each zoom.
      onLoadComplete={pageCount => reportPage(visiblePageNumber.current, pageCount)}
      onPageChanged={reportPage}
      onError={onError}
      onPressLink={url => WEB_LINK.test(url) && openLink(url)}
      style={useStyles().view}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  view: { flex: 1, backgroundColor: colors.transparent },
}));
