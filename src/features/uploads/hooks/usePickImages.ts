import { useToasts } from '../../../components/ToastProvider';
import { useAccount } from '../../../context/AccountContext';
import type { LocalImage } from '../../../gateways';
import { logError } from '../../../lib/logError';
import { recordPickedImages } from '../../../storage/pickedImages';

const MAX_IMAGE_BYTES = 10 * 1024 * 1024;

/** Opens the photo library. Explains a failure, and each refusal for size. */
export function usePickImages(): (maxCount: number) => Promise<LocalImage[]> {
  const {
    gateways: { imagePicker },
    storage,
  } = useAccount();
  const toasts = useToasts();

  return async function pickImages(maxCount) {
    try {
      const images = await imagePicker.pickImages(maxCount);
      await recordPickedImages(storage, images);
      const oversized = images.filter(
        image => image.sizeBytes > MAX_IMAGE_BYTES,
      );
      if (oversized.length > 0) {
        toasts.showFailure('Images over 10 MB can’t be added.');
        await Promise.all(
          oversized.map(image => imagePicker.deleteImage(image)),
        );
      }
      return images.filter(image => !oversized.includes(image));
    } catch (error) {
      logError('Picking images', error);
      toasts.showFailure('Couldn’t open that image. Please try another.');
      return [];
    }
  };
}
