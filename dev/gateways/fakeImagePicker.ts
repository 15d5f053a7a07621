import type { ImagePickerGateway, LocalImage } from '../../src/gateways';
import { appendRecord, type DeviceStore } from './deviceState';

export function buildLocalImage(fileName = 'photo.jpg'): LocalImage {
  return {
    uri: `file:///images/${fileName}`,
    fileName,
    mimeType: 'image/jpeg',
    sizeBytes: 200_000,
  };
}

/** Picks `nextImages`. An upload's form field holds the image's URI. */
export function createFakeImagePicker(store: DeviceStore): ImagePickerGateway {
  async function pickImages(maxCount: number): Promise<LocalImage[]> {
    const images = store.getState().nextImages.slice(0, maxCount);
    store.setState({ nextImages: [] });
    return images;
  }

  return {
    pickImages,
    takeSelfie: async () => (await pickImages(1))[0] ?? null,
    appendImage: async (form, fieldName, image) =>
      form.append(fieldName, image.uri),
    deleteImage: async image => appendRecord(store, 'deletedImages', image),
  };
}
