import { AccessibilityInfo } from 'react-native';

import { useDialogs } from '../../../components/DialogProvider';
import { useService } from '../../../context/AccountContext';
import { runDetached } from '../../../lib/logError';
import { usePickImages } from '../../uploads/hooks/usePickImages';
import { createUploadQueue } from '../../uploads/lib/uploadQueue';
import { MAX_PHOTO_COUNT } from '../lib/profileRules';
import {
  isLocalImage,
  moveItem,
  type ProfilePhoto,
} from '../lib/profileValues';
import { useProfileField } from './useProfileField';

interface PhotosFieldControls {
  photos: ProfilePhoto[];
  error: string | undefined;
  addPhotos(): Promise<void>;
  removePhoto(index: number): void;
  movePhoto(fromIndex: number): Promise<void>;
}

export function usePhotosField(): PhotosFieldControls {
  const dialogs = useDialogs();
  const pickImages = usePickImages();
  const queue = useService(createUploadQueue);
  const { value: photos, error, setValue } = useProfileField('photos');

  async function addPhotos(): Promise<void> {
    const images = await pickImages(MAX_PHOTO_COUNT - photos.length);
    if (images.length > 0) {
      setValue([...photos, ...images]);
    }
  }

  function removePhoto(index: number): void {
    const photo = photos[index];
    setValue(photos.filter(other => other !== photo));
    if (isLocalImage(photo)) {
      runDetached('Deleting a photo', queue.discard([photo]));
    }
  }

  /** Asks for the new position in a menu, which needs no drag gesture. */
  async function movePhoto(fromIndex: number): Promise<void> {
    const toIndex = await dialogs.choose({
      title: `Move photo ${fromIndex + 1}`,
      options: photos
        .map((_, index) => ({
          value: index,
          label:
            index === 0 ? 'Make main photo' : `Move to position ${index + 1}`,
        }))
        .filter(option => option.value !== fromIndex),
    });
    if (toIndex !== null) {
      setValue(moveItem(photos, fromIndex, toIndex));
      AccessibilityInfo.announceForAccessibility(
        `Moved to position ${toIndex + 1}`,
      );
    }
  }

  return { photos, error, addPhotos, removePhoto, movePhoto };
}
