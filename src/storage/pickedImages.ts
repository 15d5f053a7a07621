import type { LocalImage } from '../gateways';
import type { ScopedStorage } from './ScopedStorage';
import type { StoredValueDefinition } from './StoredValue';

/** The image files that an account's sign-out deletes. Some may be gone already. */
export const storedPickedImages: StoredValueDefinition<LocalImage[]> = {
  name: 'pickedImages',
  initialValue: [],
  isUnsent: true,
};

export function recordPickedImages(
  storage: ScopedStorage,
  images: LocalImage[],
): Promise<void> {
  return storage
    .open(storedPickedImages)
    .update(recorded => [...recorded, ...images]);
}
