import { createStore } from 'zustand';

import { hasErrorCode, isRetryable } from '../../../api/ApiError';
import type { Schemas } from '../../../api/types';
import { createUpload } from '../../../api/uploads';
import type { LocalImage } from '../../../gateways';
import { runDetached } from '../../../lib/logError';
import type { Account } from '../../../session/Account';
import type {
  StoredValue,
  StoredValueDefinition,
} from '../../../storage/StoredValue';

export type UploadPurpose = Schemas['UploadPurpose'];

export type UploadState =
  | { status: 'uploading'; fraction: number }
  | { status: 'uploaded' }
  | { status: 'failed'; error: unknown };

type ByImageUri<T> = Partial<Record<string, T>>;

interface UploadJob {
  image: LocalImage;
  purpose: UploadPurpose;
  controller: AbortController;
  /** Null after a failure. */
  result: Promise<string> | null;
}

interface Submission<T> {
  images: LocalImage[];
  purpose: UploadPurpose;
  /** The request field that holds the upload ids. */
  fieldName: string;
  send(uploadIds: string[]): Promise<T>;
}

const storedUploadIds: StoredValueDefinition<ByImageUri<string>> = {
  name: 'uploadIds',
  initialValue: {},
  isUnsent: true,
};

/** Uploads one image at a time, so that none starves on a slow connection. */
export class UploadQueue {
  readonly store = createStore<ByImageUri<UploadState>>(() => ({}));

  private readonly uploadIds: StoredValue<ByImageUri<string>>;
  private readonly jobs = new Map<string, UploadJob>();
  private tail: Promise<unknown> = Promise.resolve();

  constructor(private readonly account: Account) {
    this.uploadIds = account.storage.open(storedUploadIds);
    account.onResume(() => this.retryFailures());
    account.onClose(() => this.jobs.forEach(job => job.controller.abort()));
  }

  /** Resolves to the upload's id. Joins a running upload; retries a failed one. */
  upload(image: LocalImage, purpose: UploadPurpose): Promise<string> {
    const uploadId = this.uploadIds.get()[image.uri];
    if (uploadId !== undefined) {
      this.setState(image, { status: 'uploaded' });
      return Promise.resolve(uploadId);
    }
    return this.jobs.get(image.uri)?.result ?? this.enqueue(image, purpose);
  }

  /** Like `upload`, for a caller that reads the outcome from `store`. */
  startUpload(image: LocalImage, purpose: UploadPurpose): void {
    runDetached('Uploading an image', this.upload(image, purpose));
  }

  /** The server deletes an unattached upload after 7 days; those are sent again. */
  async submit<T>(submission: Submission<T>): Promise<T> {
    try {
      return await this.uploadAndSend(submission);
    } catch (error) {
      const hasMissingUpload =
        hasErrorCode(error, 'validation_error') &&
        error.fields[submission.fieldName] === 'not_found';
      if (!hasMissingUpload) {
        throw error;
      }
      await this.deleteUploadIds(submission.images);
      return this.uploadAndSend(submission);
    }
  }

  /** Cancels the uploads of `images` and deletes their files. */
  async discard(images: LocalImage[]): Promise<void> {
    for (const { uri } of images) {
      this.jobs.get(uri)?.controller.abort();
      this.jobs.delete(uri);
    }
    await this.deleteUploadIds(images);
    const { imagePicker } = this.account.gateways;
    await Promise.all(images.map(image => imagePicker.deleteImage(image)));
  }

  private async uploadAndSend<T>({
    images,
    purpose,
    send,
  }: Submission<T>): Promise<T> {
    return send(
      await Promise.all(images.map(image => this.upload(image, purpose))),
    );
  }

  private enqueue(image: LocalImage, purpose: UploadPurpose): Promise<string> {
    const controller = new AbortController();
    const job: UploadJob = { image, purpose, controller, result: null };
    const result = this.tail.then(() => this.runJob(job));
    job.result = result;
    this.tail = Promise.allSettled([result]);
    this.jobs.set(image.uri, job);
    this.setState(image, { status: 'uploading', fraction: 0 });
    return result;
  }

  private async runJob(job: UploadJob): Promise<string> {
    const { image, purpose, controller } = job;
    try {
      const form = new FormData();
      form.append('purpose', purpose);
      await this.account.gateways.imagePicker.appendImage(form, 'file', image);
      const { id } = await createUpload(this.account.http, form, {
        controller,
        onProgress: fraction =>
          this.setState(image, { status: 'uploading', fraction }),
      });
      await this.uploadIds.update(ids => ({ ...ids, [image.uri]: id }));
      this.jobs.delete(image.uri);
      this.setState(image, { status: 'uploaded' });
      return id;
    } catch (error) {
      job.result = null;
      this.setState(image, { status: 'failed', error });
      throw error;
    }
  }

  private retryFailures(): void {
    for (const { image, purpose } of this.jobs.values()) {
      const state = this.store.getState()[image.uri];
      if (state?.status === 'failed' && isRetryable(state.error)) {
        this.startUpload(image, purpose);
      }
    }
  }

  private deleteUploadIds(images: LocalImage[]): Promise<void> {
    const remainingIds = { ...this.uploadIds.get() };
    images.forEach(image => delete remainingIds[image.uri]);
    return this.uploadIds.set(remainingIds);
  }

  private setState(image: LocalImage, state: UploadState): void {
    this.store.setState({ [image.uri]: state });
  }
}

export function createUploadQueue(account: Account): UploadQueue {
  return new UploadQueue(account);
}
