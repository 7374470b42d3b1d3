export type DocumentsRoutes = {
  Document: { documentId: string };
};
