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
  const pickedImages = new Map<string, LocalImage>();

  async function pickImages(maxCount: number): Promise<LocalImage[]> {
    const images = store.getState().nextImages.slice(0, maxCount);
    store.setState({ nextImages: [] });
    images.forEach(image => pickedImages.set(image.uri, image));
    return images;
  }

  function deleteImage(image: LocalImage): void {
    pickedImages.delete(image.uri);
    appendRecord(store, 'deletedImages', image);
  }

  return {
    pickImages,
    takeSelfie: async () => (await pickImages(1))[0] ?? null,
    appendImage: async (form, fieldName, image) =>
      form.append(fieldName, image.uri),
    deleteImage: async image => deleteImage(image),
    deleteAllImages: async () => pickedImages.forEach(deleteImage),
  };
}
