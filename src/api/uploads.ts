import { ApiError } from './ApiError';
import { REQUEST_TIMEOUT_MS, type HttpClient } from './httpClient';
import type { Schemas } from './types';

/** The system reports bytes as sent while they still wait in its buffers. */
const UPLOAD_RESPONSE_TIMEOUT_MS = 60_000;

interface UploadOptions {
  /** Aborting it cancels the request. A timeout aborts it too. */
  controller: AbortController;
  onProgress(fraction: number): void;
}

/** Times out when progress stops, however long the whole transfer takes. */
export async function createUpload(
  http: HttpClient,
  form: FormData,
  { controller, onProgress }: UploadOptions,
): Promise<Schemas['Upload']> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hasTimedOut = false;

  function restartTimer(timeoutMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      hasTimedOut = true;
      controller.abort();
    }, timeoutMs);
  }

  restartTimer(REQUEST_TIMEOUT_MS);
  try {
    const response = await http.postForm<Schemas['Upload']>('/uploads', form, {
      timeout: 0,
      signal: controller.signal,
      onUploadProgress({ progress = 0 }) {
        restartTimer(
          progress < 1 ? REQUEST_TIMEOUT_MS : UPLOAD_RESPONSE_TIMEOUT_MS,
        );
        onProgress(progress);
      },
    });
    return response.data;
  } catch (error) {
    throw hasTimedOut
      ? new ApiError({ code: 'timeout', message: 'The upload stalled.' })
      : error;
  } finally {
    clearTimeout(timer);
  }
}
