export type DocumentsRoutes = {
  Document: {
    documentId: string;
    /** Opens this version instead of the current one. */
    version?: number;
    pageNumber?: number;
  };
  DocumentDetails: { documentId: string };
  DocumentDecision: {
    decision: 'approve' | 'reject';
    target: { documentId: string; documentName: string; version: number; sha256: string };
  };
  DocumentList: { list: 'routed' | 'sent' | 'recent' };
  /** `folderName` is the title until the folder has loaded. */
  Folder: { folderId: string; folderName?: string };
  /** `newFolder` names a folder to create inside the folder `id`. */
  NameLibraryItem: { kind: 'document' | 'folder' | 'newFolder'; id: string; name: string };
  MoveLibraryItem: { kind: 'document' | 'folder' | 'upload'; id: string; name: string; folderId?: string };
  Scanner: { folderId?: string } | undefined;
  SaveScan: undefined;
  ScanFolder: undefined;
};
