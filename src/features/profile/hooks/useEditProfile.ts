import { useNavigation, usePreventRemove } from '@react-navigation/native';
import BadgeX from 'lucide-react-native/icons/badge-x';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { useDialogs } from '../../../components/DialogProvider';
import { useToasts } from '../../../components/ToastProvider';
import { useMe, useService } from '../../../context/AccountContext';
import type { SubmittableForm } from '../../../lib/forms';
import { runDetached } from '../../../lib/logError';
import { createUploadQueue } from '../../uploads/lib/uploadQueue';
import { resolveProfile } from '../lib/profileRules';
import {
  getProfileValues,
  isLocalImage,
  willLoseBadge,
  type ProfileValues,
} from '../lib/profileValues';
import { useSaveProfile } from './useSaveProfile';

interface EditProfileForm extends SubmittableForm<ProfileValues> {
  isSaving: boolean;
}

/** Edit profile's form. Asks before edits or the badge would be lost. */
export function useEditProfile(): EditProfileForm {
  const me = useMe();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const toasts = useToasts();
  const queue = useService(createUploadQueue);
  const form = useForm({
    defaultValues: getProfileValues(me),
    resolver: resolveProfile,
  });
  const { mutate, isPending, isSuccess } = useSaveProfile(form);

  usePreventRemove(form.formState.isDirty && !isSuccess, async ({ data }) => {
    if (isPending) {
      toasts.showFailure('Still saving your profile. One moment.');
      return;
    }
    const isConfirmed = await dialogs.confirm({
      title: 'Discard your changes?',
      message: 'Your profile will stay as it was.',
      confirmLabel: 'Discard changes',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) {
      const images = form.getValues('photos').filter(isLocalImage);
      navigation.dispatch(data.action);
      runDetached('Deleting unsaved photos', queue.discard(images));
    }
  });

  // In an effect, so that the removal guard is already off.
  useEffect(() => {
    if (isSuccess) {
      toasts.showSuccess('Profile saved.');
      navigation.goBack();
    }
  }, [isSuccess, navigation, toasts]);

  const submit = form.handleSubmit(async values => {
    const isConfirmed =
      !willLoseBadge(me, values.photos) ||
      (await dialogs.confirm({
        icon: BadgeX,
        title: 'Lose your verified badge?',
        message:
          'None of the photos that our team checked would be left. You can ask to be verified again with a new selfie.',
        confirmLabel: 'Save without badge',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (isConfirmed) {
      mutate(values);
    }
  });

  return { form, isSaving: isPending, submit: () => submit() };
}
