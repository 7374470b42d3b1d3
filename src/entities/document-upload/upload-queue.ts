import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand';
import type { Account } from '@/entities/account';
import { getDocumentTitle } from '@/entities/document';
import { deleteLocalFile, uploadFile } from '@/entities/file';
import {
  ApiError,
  getErrorCode,
  isTransientError,
  uploadDocument,
  uploadDocumentVersion,
  type LibraryDocument,
} from '@/shared/api';
import { i18n } from '@/shared/i18n';
import type { LocalFile } from '@/shared/services';
import { showToast } from '@/shared/ui';

const STORAGE_KEY = 'document-uploads';

/** With `documentId`, the file is a new version of that document. */
export type UploadTarget = { folderId: string; documentId?: string };

/** `id` is the server's idempotency key. `errorCode` is null while the upload waits or runs. */
export type Upload = UploadTarget & {
  id: string;
  file: LocalFile;
  progress: number;
  errorCode: string | null;
};

/** Sends files one at a time. A file stays on the phone until the server has it or the user discards it. */
export class UploadQueue {
  readonly store: StoreApi<{ uploads: Upload[] }>;
  private activeTransfer: { id: string; controller: AbortController } | null = null;
  private isStopped = false;

  constructor(private readonly account: Account) {
    const savedUploads = account.database.getValue<Upload[]>(STORAGE_KEY) ?? [];
    // An upload that the last run left unfinished resumes when the socket connects.
    const uploads = savedUploads.map(upload => ({ ...upload, errorCode: upload.errorCode ?? 'offline' }));
    this.store = createStore(() => ({ uploads }));
  }

  get uploads(): Upload[] {
    return this.store.getState().uploads;
  }

  add(file: LocalFile, target: UploadTarget): void {
    this.save([...this.uploads, { ...target, id: createUuid(), file, progress: 0, errorCode: null }]);
  }

  /** With `folderId`, the upload goes to that folder instead, as a new document. */
  retry(id: string, folderId?: string): void {
    const target = folderId ? { folderId, documentId: undefined } : {};
    this.save(this.applyChanges(id, { ...target, progress: 0, errorCode: null }));
  }

  retryTransientFailures(): void {
    for (const { id, errorCode } of this.uploads) {
      if (errorCode && isTransientError(new ApiError(errorCode))) {
        this.retry(id);
      }
    }
  }

  async remove({ id, file }: Upload): Promise<void> {
    if (this.activeTransfer?.id === id) {
      this.activeTransfer.controller.abort();
    }
    this.save(this.uploads.filter(upload => upload.id !== id));
    await deleteLocalFile(this.account, file);
  }

  stop(): void {
    this.isStopped = true;
    this.activeTransfer?.controller.abort();
  }

  private applyChanges(id: string, changes: Partial<Upload>): Upload[] {
    return this.uploads.map(upload => (upload.id === id ? { ...upload, ...changes } : upload));
  }

  private save(uploads: Upload[]): void {
    if (!this.isStopped) {
      this.account.database.setValue(STORAGE_KEY, uploads);
      this.store.setState({ uploads });
      void this.sendNext();
    }
  }

  private async sendNext(): Promise<void> {
    const upload = this.uploads.find(({ errorCode }) => errorCode === null);
    if (!upload || this.activeTransfer || this.isStopped) {
      return;
    }
    this.activeTransfer = { id: upload.id, controller: new AbortController() };
    try {
      const document = await this.transferFile(upload, this.activeTransfer.controller.signal);
      showToast(i18n.t('documents.upload.done', { name: getDocumentTitle(document.name) }));
      // The row of the upload gives way to the row of the document with no gap between them.
      await this.account.queryClient.invalidateQueries({ queryKey: ['documents'] });
      if (!this.isStopped) {
        await this.remove(upload);
      }
    } catch (error) {
      this.save(this.applyChanges(upload.id, { errorCode: getErrorCode(error) }));
    }
    this.activeTransfer = null;
    await this.sendNext();
  }

  private transferFile(
    { id, file, folderId, documentId }: Upload,
    signal: AbortSignal,
  ): Promise<LibraryDocument> {
    const onProgress = (progress: number): void =>
      this.store.setState({ uploads: this.applyChanges(id, { progress }) });
    return uploadFile(this.account, file, { signal, onProgress }, (part, options) => {
      const request = { ...options, body: { file: part, name: file.name, clientUploadId: id } };
      return documentId
        ? uploadDocumentVersion({ ...request, path: { document_id: documentId } })
        : uploadDocument({ ...request, path: { folder_id: folderId } });
    });
  }
}
