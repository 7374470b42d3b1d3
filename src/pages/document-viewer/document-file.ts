import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useAccount } from '@/entities/account';
import { deleteDownload, downloadFile } from '@/entities/file';
import { getErrorCode, type DocumentVersionEntry, type LibraryDocumentDetail } from '@/shared/api';
import type { LocalFile } from '@/shared/services';

export type DocumentFile = { file: LocalFile; uri: string };

function getVersionUrl(documentId: string, version: DocumentVersionEntry): string {
  return `/documents/${documentId}/versions/${version.number}`;
}

/** Downloads a version once. Afterwards it opens from the phone, with or without a network. */
export function useDocumentFile(
  documentId: string,
  version: DocumentVersionEntry,
): { query: UseQueryResult<DocumentFile>; progress: number } {
  const account = useAccount();
  const [progress, setProgress] = useState(0);
  const { name, mime } = version;
  const url = getVersionUrl(documentId, version);
  const query = useQuery({
    queryKey: ['files', url, name],
    async queryFn({ signal }) {
      const file = await downloadFile(account, { url, name, mime }, { signal, onProgress: setProgress });
      return { file, uri: await account.services.files.getUri(file.path) };
    },
    // The system can evict the file while no viewer shows it.
    gcTime: 0,
    meta: { isTransient: true },
  });
  return { query, progress };
}

/** Deletes the phone's copies of a document that was deleted, or that the user may no longer read. */
export function useRevokedFileRemoval({ data, error }: UseQueryResult<LibraryDocumentDetail>): void {
  const account = useAccount();
  useEffect(() => {
    if (data && getErrorCode(error) === 'not_found') {
      data.versions.forEach(version => deleteDownload(account, getVersionUrl(data.id, version)));
    }
  }, [account, data, error]);
}
