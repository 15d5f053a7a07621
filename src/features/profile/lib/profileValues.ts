import type { Me, Schemas } from '../../../api/types';
import type { LocalImage } from '../../../gateways';
import { normalizeLine } from '../../../lib/text';
import { includesInterest } from './interests';

/** A photo of the saved profile, or one just picked on this device. */
export type ProfilePhoto = Schemas['Photo'] | LocalImage;

/** The profile form, shared by setup and Edit profile. JSON-serializable. */
export interface ProfileValues {
  displayName: string;
  photos: ProfilePhoto[];
  bio: string;
  interests: string[];
  /** Typed but not yet added. Saving adds it, so that it is not lost. */
  customInterest: string;
}

export function getProfileValues(me: Me): ProfileValues {
  const { displayName, photos, bio, interests } = me;
  return { displayName, photos, bio, interests, customInterest: '' };
}

export function isLocalImage(photo: ProfilePhoto): photo is LocalImage {
  return 'uri' in photo;
}

/** Returns `interests` itself when `text` is blank or already among them. */
export function addInterest(interests: string[], text: string): string[] {
  const interest = normalizeLine(text);
  return interest === '' || includesInterest(interests, interest)
    ? interests
    : [...interests, interest];
}

export function moveItem<T>(
  items: T[],
  fromIndex: number,
  toIndex: number,
): T[] {
  const movedItems = [...items];
  movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
}

/** The badge lasts while one of the reviewed photos stays on the profile. */
export function willLoseBadge(me: Me, photos: ProfilePhoto[]): boolean {
  return (
    me.verificationStatus === 'verified' &&
    !photos.some(
      photo => !isLocalImage(photo) && me.reviewedPhotoIds.includes(photo.id),
    )
  );
}
