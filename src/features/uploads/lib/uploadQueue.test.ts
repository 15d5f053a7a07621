import type { AxiosProgressEvent, AxiosRequestConfig } from 'axios';

import { buildLocalImage } from '../../../../dev/gateways';
import {
  closeRuntime,
  getAccount,
  launchRuntime,
  launchSignedIn,
  server,
} from '../../../../dev/testing';
import { ApiError } from '../../../api/ApiError';
import { REQUEST_TIMEOUT_MS } from '../../../api/httpClient';
import { createUploadQueue } from './uploadQueue';

const image = buildLocalImage();
const missingUploadError = new ApiError({
  code: 'validation_error',
  message: 'Invalid input.',
  fields: { photoIds: 'not_found' },
});

async function launchQueue() {
  const signedIn = await launchSignedIn();
  const queue = signedIn.account.getService(createUploadQueue);
  return { ...signedIn, queue };
}

function acceptUploads(): void {
  server
    .onPost('/uploads')
    .reply(() => [201, { id: `upload-${server.history.post.length}` }]);
}

/** Holds the next upload open until the test finishes it or it is aborted. */
function holdUpload() {
  let request: AxiosRequestConfig;
  let finish: () => void;
  server.onPost('/uploads').replyOnce(
    config =>
      new Promise((resolve, reject) => {
        request = config;
        finish = () => resolve([201, { id: 'upload-1' }]);
        config.signal?.addEventListener?.('abort', reject);
      }),
  );
  return {
    reportProgress: (progress: number) =>
      request.onUploadProgress?.({ progress } as AxiosProgressEvent),
    isAborted: () => request.signal?.aborted,
    finish: () => finish(),
  };
}

async function startHeldUpload() {
  const launched = await launchQueue();
  const request = holdUpload();
  const outcome = launched.queue.upload(image, 'photo').catch(error => error);
  await jest.advanceTimersByTimeAsync(0);
  return { ...launched, request, outcome };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('finishes an upload that keeps progressing past the request timeout', async () => {
  const { request, outcome } = await startHeldUpload();

  for (const progress of [0.2, 0.6, 1]) {
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
    request.reportProgress(progress);
  }
  await jest.advanceTimersByTimeAsync(2 * REQUEST_TIMEOUT_MS);
  request.finish();

  expect(await outcome).toBe('upload-1');
});

test('times out an upload whose progress stops', async () => {
  const { request, outcome } = await startHeldUpload();
  request.reportProgress(0.2);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await outcome).toMatchObject({ code: 'timeout' });
});

test('publishes the progress', async () => {
  const { queue, request } = await startHeldUpload();

  request.reportProgress(0.64);

  expect(queue.store.getState()[image.uri]).toEqual({
    status: 'uploading',
    fraction: 0.64,
  });
});

test('cancels the upload of a discarded image and deletes its file', async () => {
  const { queue, request, device } = await startHeldUpload();

  await queue.discard([image]);

  expect(request.isAborted()).toBe(true);
  expect(device.getState().deletedImages).toEqual([image]);
});

test('sends an image once for concurrent callers', async () => {
  const { queue } = await launchQueue();
  acceptUploads();

  const ids = await Promise.all([
    queue.upload(image, 'photo'),
    queue.upload(image, 'photo'),
  ]);

  expect(ids).toEqual(['upload-1', 'upload-1']);
});

test('keeps the upload id across a restart', async () => {
  const { queue, runtime, device } = await launchQueue();
  acceptUploads();
  await queue.upload(image, 'photo');

  closeRuntime(runtime);
  const account = getAccount(await launchRuntime(device));

  expect(
    await account.getService(createUploadQueue).upload(image, 'photo'),
  ).toBe('upload-1');
});

test('retries a failed upload when the network returns', async () => {
  const { queue, device } = await launchQueue();
  device.update({ isOnline: false });
  server.onPost('/uploads').networkErrorOnce();
  await expect(queue.upload(image, 'photo')).rejects.toThrow('network_error');
  acceptUploads();

  device.update({ isOnline: true });
  await jest.advanceTimersByTimeAsync(0);

  expect(queue.store.getState()[image.uri]).toEqual({ status: 'uploaded' });
});

test('uploads again when the server has deleted the stored upload', async () => {
  const { queue } = await launchQueue();
  acceptUploads();
  const send = jest.fn().mockRejectedValueOnce(missingUploadError);

  await queue.submit({
    images: [image],
    purpose: 'photo',
    fieldName: 'photoIds',
    send,
  });

  expect(send.mock.calls).toEqual([[['upload-1']], [['upload-2']]]);
});

test('rejects when the repeated upload is also reported missing', async () => {
  const { queue } = await launchQueue();
  acceptUploads();
  const send = jest.fn().mockRejectedValue(missingUploadError);

  await expect(
    queue.submit({
      images: [image],
      purpose: 'photo',
      fieldName: 'photoIds',
      send,
    }),
  ).rejects.toBe(missingUploadError);
});
