export type DocumentsServices = object;
