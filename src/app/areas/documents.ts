import { documentUploadModule } from '@/entities/document-upload';
import { scanModule } from '@/entities/scan';
import { DocumentDecisionScreen, DocumentDetailsScreen, DocumentScreen } from '@/pages/document-viewer';
import {
  DocumentListScreen,
  FolderScreen,
  MoveLibraryItemScreen,
  NameLibraryItemScreen,
} from '@/pages/documents';
import { SaveScanScreen, ScanFolderScreen, ScannerScreen } from '@/pages/scanner';
import type { Area } from './area';

export const documentsArea: Area = {
  screens: {
    Document: DocumentScreen,
    DocumentDecision: DocumentDecisionScreen,
    DocumentDetails: DocumentDetailsScreen,
    DocumentList: DocumentListScreen,
    Folder: FolderScreen,
    MoveLibraryItem: MoveLibraryItemScreen,
    NameLibraryItem: NameLibraryItemScreen,
    SaveScan: SaveScanScreen,
    ScanFolder: ScanFolderScreen,
    Scanner: ScannerScreen,
  },
  modules: [documentUploadModule, scanModule],
};
