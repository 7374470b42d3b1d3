import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { createAccountStore, useAccount, type AccountModule } from '@/entities/account';
import { importFile } from '@/entities/file';
import { UploadQueue, type Upload, type UploadTarget } from './upload-queue';

export const getUploadQueue = createAccountStore(account => new UploadQueue(account));

export const documentUploadModule: AccountModule = {
  start(account) {
    const queue = getUploadQueue(account);
    const unsubscribe = account.socket.subscribe('ready', () => queue.retryTransientFailures());
    return () => {
      unsubscribe();
      queue.stop();
    };
  },
  countUnsent: account => getUploadQueue(account).uploads.length,
};

export function useUploadQueue(): UploadQueue {
  return getUploadQueue(useAccount());
}

/** The unfinished uploads to one folder, to one document, or all of them. */
export function useUploads({ folderId, documentId }: Partial<UploadTarget>): Upload[] {
  return useStore(useUploadQueue().store).uploads.filter(
    upload =>
      (!folderId || upload.folderId === folderId) && (!documentId || upload.documentId === documentId),
  );
}

/** Opens the file picker, and uploads the chosen files to `target`. */
export function usePickUpload(): (target: UploadTarget) => void {
  const account = useAccount();
  return useMutation({
    async mutationFn(target: UploadTarget) {
      const sources = await account.services.pickers.pickFiles({ allowsMultiple: !target.documentId });
      // One refused file does not hold back the others.
      await Promise.all(
        sources.map(async source => getUploadQueue(account).add(await importFile(account, source), target)),
      );
    },
  }).mutate;
}
