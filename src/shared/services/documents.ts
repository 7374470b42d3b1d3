import type { ComponentType } from 'react';

export type JpegOptions = {
  /** A smaller image is not enlarged. */
  maxEdge: number;
  /** From 0 to 100. */
  quality: number;
};

export type Scanner = {
  /** Returns the temporary URIs of the cropped pages, or none if the user cancels. */
  capturePages: () => Promise<string[]>;
  encodeJpeg: (uri: string, options: JpegOptions) => Promise<Uint8Array>;
};

export type PdfViewProps = {
  uri: string;
  initialPageNumber: number;
  /** 1 fits the page's width. */
  zoom: number;
  /** Also called once the file has loaded. */
  onPageChange: (pageNumber: number, pageCount: number) => void;
  /** The file is damaged or needs a password. */
  onError: () => void;
};

export type DocumentsServices = {
  scanner: Scanner;
  PdfView: ComponentType<PdfViewProps>;
};
