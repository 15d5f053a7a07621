import { v4 as createUuid } from 'uuid';

import type { ImagePickerGateway, LocalImage } from '../../../src/gateways';

async function requestFile(uri: string, init?: RequestInit): Promise<Response> {
  const response = await fetch(uri, init);
  if (!response.ok) {
    throw new Error(`Device file uri=${uri} gave status=${response.status}`);
  }
  return response;
}

function chooseFiles(maxCount: number): Promise<File[]> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.multiple = maxCount > 1;
    input.onchange = () => resolve([...(input.files ?? [])].slice(0, maxCount));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function storeFile(file: File): Promise<LocalImage> {
  const uri = `/device-files/${createUuid()}`;
  await requestFile(uri, { method: 'PUT', body: file });
  return {
    uri,
    fileName: file.name,
    mimeType: file.type,
    sizeBytes: file.size,
  };
}

async function pickImages(maxCount: number): Promise<LocalImage[]> {
  return Promise.all((await chooseFiles(maxCount)).map(storeFile));
}

async function deleteFile(uri: string): Promise<void> {
  await requestFile(uri, { method: 'DELETE' });
}

/** The browser's file chooser, as both the photo library and the camera. */
export const browserImagePicker: ImagePickerGateway = {
  pickImages,
  takeSelfie: async () => (await pickImages(1))[0] ?? null,
  async appendImage(form, fieldName, { uri, fileName, mimeType }) {
    const bytes = await (await requestFile(uri)).blob();
    form.append(fieldName, new File([bytes], fileName, { type: mimeType }));
  },
  deleteImage: image => deleteFile(image.uri),
};
