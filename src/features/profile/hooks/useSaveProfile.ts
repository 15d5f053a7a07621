import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { UseFormReturn } from 'react-hook-form';

import { hasErrorCode } from '../../../api/ApiError';
import {
  getErrorMessage,
  getFieldErrorMessage,
} from '../../../api/errorMessages';
import { applyServerError } from '../../../api/formErrors';
import { updateProfile } from '../../../api/profile';
import type { Me } from '../../../api/types';
import { useAccount } from '../../../context/AccountContext';
import { runDetached } from '../../../lib/logError';
import type { Account } from '../../../session/Account';
import { createUploadQueue } from '../../uploads/lib/uploadQueue';
import {
  addInterest,
  getProfileValues,
  isLocalImage,
  type ProfileValues,
} from '../lib/profileValues';

function sendProfile(account: Account, values: ProfileValues): Promise<Me> {
  const { displayName, photos, bio, interests, customInterest } = values;
  const images = photos.filter(isLocalImage);
  return account.getService(createUploadQueue).submit({
    images,
    purpose: 'photo',
    fieldName: 'photoIds',
    send: uploadIds =>
      updateProfile(account.http, {
        displayName,
        bio,
        interests: addInterest(interests, customInterest),
        photoIds: photos.map(photo =>
          isLocalImage(photo) ? uploadIds[images.indexOf(photo)] : photo.id,
        ),
      }),
  });
}

/** Saves the profile. `form` then holds the saved values, or the refusal. */
export function useSaveProfile(
  form: UseFormReturn<ProfileValues>,
): UseMutationResult<Me, Error, ProfileValues> {
  const account = useAccount();
  return useMutation({
    mutationFn: (values: ProfileValues) => sendProfile(account, values),
    onSuccess(me, { photos }) {
      form.reset(getProfileValues(me));
      account.setMe(me);
      account.gateways.haptics.trigger('success');
      runDetached(
        'Deleting uploaded photos',
        account
          .getService(createUploadQueue)
          .discard(photos.filter(isLocalImage)),
      );
    },
    onError(error) {
      const photoMessage = hasErrorCode(
        error,
        'image_too_large',
        'image_unsupported',
      )
        ? getErrorMessage(error)
        : getFieldErrorMessage(error, 'photoIds');
      if (photoMessage) {
        form.setError('photos', { message: photoMessage });
      }
      applyServerError(error, form.setError, [
        'displayName',
        'bio',
        'interests',
      ]);
    },
  });
}
