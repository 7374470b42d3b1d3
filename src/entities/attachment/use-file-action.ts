import { useRef, useState } from 'react';
import { useAccount } from '@/entities/account';
import { getFileKey, resolveFile, type RemoteFile } from '@/entities/file';
import { translateError } from '@/shared/i18n';
import type { LocalFile } from '@/shared/services';
import { showToast } from '@/shared/ui';

type FileAction = {
  /** From 0 to 1 while the file downloads. */
  progress: number | undefined;
  start: () => Promise<void>;
  cancel: () => void;
};

/** Downloads `file` if it is not on the phone, then hands it to another app. */
export function useFileAction(file: RemoteFile | LocalFile, action: 'openFile' | 'shareFile'): FileAction {
  const account = useAccount();
  // A recycled list row shows another file, so progress is kept with its key.
  const [download, setDownload] = useState<{ fileKey: string; progress: number }>();
  const controller = useRef<AbortController>(null);
  const fileKey = getFileKey(file);

  async function start(): Promise<void> {
    controller.current = new AbortController();
    const { signal } = controller.current;
    setDownload({ fileKey, progress: 0 });
    try {
      const localFile = await resolveFile(account, file, {
        signal,
        onProgress: progress => setDownload({ fileKey, progress }),
      }).finally(() => setDownload(undefined));
      if (!signal.aborted) {
        await account.services.files[action](localFile);
      }
    } catch (error) {
      if (!signal.aborted) {
        showToast(translateError(error), 'error');
      }
    }
  }

  return {
    progress: download?.fileKey === fileKey ? download.progress : undefined,
    start,
    cancel: () => controller.current?.abort(),
  };
}
