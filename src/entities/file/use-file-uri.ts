import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '@/entities/account';
import type { LocalFile } from '@/shared/services';
import { getFileKey, resolveFile, type RemoteFile } from './downloads';

/** A URI that `Image` or a PDF view can show. A remote file is downloaded with the session's token, once. */
export function useFileUri(file: RemoteFile | LocalFile | null): UseQueryResult<string> {
  const account = useAccount();
  return useQuery({
    queryKey: ['files', file && getFileKey(file)],
    queryFn: file
      ? async ({ signal }) =>
          account.services.files.getUri((await resolveFile(account, file, { signal })).path)
      : skipToken,
    staleTime: Infinity,
    meta: { isTransient: true },
  });
}
