import type { AxiosProgressEvent } from 'axios';
import type { Account } from '@/entities/account';
import { ApiError } from '@/shared/api';
import type { LocalFile, TransferOptions } from '@/shared/services';

const STALL_TIMEOUT_MS = 60_000;

type UploadRequestOptions = {
  bodySerializer: (body: unknown) => FormData;
  headers: Record<string, string>;
  onUploadProgress: (event: AxiosProgressEvent) => void;
  signal: AbortSignal;
  timeout: number;
};

/** The generated serializer would turn React Native's file descriptor into JSON. */
function serializeForm(body: unknown): FormData {
  const form = new FormData();
  for (const [name, values] of Object.entries(body as object)) {
    for (const value of [values ?? []].flat()) {
      form.append(name, typeof value === 'object' ? value : String(value));
    }
  }
  return form;
}

/**
 * Sends `file` through a generated function. It may take any time, but fails with `timeout` if it stalls.
 *
 *     uploadFile(account, file, transfer, (part, options) => uploadX({ ...options, body: { file: part } }))
 */
export async function uploadFile<Result>(
  { services }: Account,
  file: LocalFile,
  { signal, onProgress }: TransferOptions,
  sendRequest: (part: Blob, options: UploadRequestOptions) => Promise<{ data: Result }>,
): Promise<Result> {
  const part = await services.files.createFormPart(file);
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
  signal?.addEventListener('abort', abortRequest);
  if (signal?.aborted) {
    abortRequest();
  }
  try {
    const { data } = await sendRequest(part, {
      bodySerializer: serializeForm,
      // Without it, axios declares a URL-encoded form, which Android's HTTP client refuses for this body.
      headers: { 'Content-Type': 'multipart/form-data' },
      onUploadProgress({ progress = 0 }) {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
        onProgress?.(progress);
      },
      signal: controller.signal,
      timeout: 0,
    });
    return data;
  } catch (error) {
    throw controller.signal.aborted && !signal?.aborted ? new ApiError('timeout', 'Upload stalled') : error;
  } finally {
    clearTimeout(stallTimer);
    signal?.removeEventListener('abort', abortRequest);
  }
}
