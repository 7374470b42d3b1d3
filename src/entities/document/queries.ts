import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  getDocument,
  getFolder,
  listFolderDocuments,
  listFolders,
  listRecentDocuments,
  listRoutedDocuments,
  listSentDocuments,
  listWritableFolders,
  PAGED_QUERY_OPTIONS,
  searchDocuments,
  unwrapData,
  type DocumentSearchResult,
  type LibraryDocument,
  type LibraryDocumentDetail,
  type LibraryFolder,
  type LibraryFolderDetail,
  type WritableFolder,
} from '@/shared/api';

type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<{ items: Item[]; nextCursor: string | null }>>;

const LIST_REQUESTS = { routed: listRoutedDocuments, sent: listSentDocuments, recent: listRecentDocuments };
const SEARCH_OPTIONS = { meta: { isTransient: true }, placeholderData: keepPreviousData };

export type DocumentListName = keyof typeof LIST_REQUESTS;

export function useDocumentList(list: DocumentListName): PagedQuery<LibraryDocument> {
  return useInfiniteQuery({
    ...PAGED_QUERY_OPTIONS,
    queryKey: ['documents', 'list', list],
    queryFn: ({ pageParam: cursor }) => unwrapData(LIST_REQUESTS[list]({ query: { cursor } })),
  });
}

export function useFolderDocuments(folderId: string): PagedQuery<LibraryDocument> {
  return useInfiniteQuery({
    ...PAGED_QUERY_OPTIONS,
    queryKey: ['documents', 'folder', folderId, 'documents'],
    queryFn: ({ pageParam: cursor }) =>
      unwrapData(listFolderDocuments({ path: { folder_id: folderId }, query: { cursor } })),
  });
}

/** Without `parentId`, the user's top-level folders. */
export function useSubfolders(parentId?: string): PagedQuery<LibraryFolder> {
  return useInfiniteQuery({
    ...PAGED_QUERY_OPTIONS,
    queryKey: ['documents', 'folder', parentId ?? 'top', 'subfolders'],
    queryFn: ({ pageParam: cursor }) => unwrapData(listFolders({ query: { parentId, cursor } })),
  });
}

export function useDocumentSearch(query: string): PagedQuery<DocumentSearchResult> {
  return useInfiniteQuery({
    ...PAGED_QUERY_OPTIONS,
    ...SEARCH_OPTIONS,
    queryKey: ['documents', 'search', query],
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapData(searchDocuments({ query: { query, cursor }, signal })),
  });
}

export function useFolderSearch(query: string): UseQueryResult<LibraryFolder[]> {
  return useQuery({
    ...SEARCH_OPTIONS,
    queryKey: ['documents', 'folder-search', query],
    queryFn: async ({ signal }) => (await listFolders({ query: { query }, signal })).data.items,
  });
}

export function useFolder(folderId: string): UseQueryResult<LibraryFolderDetail> {
  return useQuery({
    queryKey: ['documents', 'folder', folderId],
    queryFn: () => unwrapData(getFolder({ path: { folder_id: folderId } })),
  });
}

export function useWritableFolders(): UseQueryResult<WritableFolder[]> {
  return useQuery({
    queryKey: ['documents', 'writable-folders'],
    queryFn: async () => (await listWritableFolders()).data.items,
  });
}

export function useDocument(documentId: string): UseQueryResult<LibraryDocumentDetail> {
  return useQuery({
    queryKey: ['documents', 'document', documentId],
    queryFn: () => unwrapData(getDocument({ path: { document_id: documentId } })),
  });
}

/** Shows the user's own change without waiting for the socket, which may be down. */
export function useRefetchLibrary(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: ['documents'] });
}
