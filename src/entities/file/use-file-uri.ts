import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '@/entities/account';
import type { LocalFile } from '@/shared/services';
import { resolveFile, type RemoteFile } from './downloads';

/** A URI that `Image` or a PDF view can show. A remote file is downloaded with the session's token, once. */
export function useFileUri(file: RemoteFile | LocalFile | null): UseQueryResult<string> {
  const account = useAccount();
  return useQuery({
    queryKey: ['files', file && ('path' in file ? file.path : file.url)],
    queryFn: file
      ? async ({ signal }) =>
          account.services.files.getUri((await resolveFile(account, file, { signal })).path)
      : skipToken,
    // The cache on disk answers without a network.
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: Infinity,
    meta: { isTransient: true },
  });
}
