import Eye from 'lucide-react-native/icons/eye';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Footnote } from '../../components/Footnote';
import { useService } from '../../context/AccountContext';
import { PhotosField } from '../../features/profile/components/PhotosField';
import { SetupScreen } from '../../features/profile/components/SetupScreen';
import { MAX_PHOTO_COUNT } from '../../features/profile/lib/profileRules';
import {
  isLocalImage,
  type ProfileValues,
} from '../../features/profile/lib/profileValues';
import { createUploadQueue } from '../../features/uploads/lib/uploadQueue';
import type { OnboardingScreenProps } from '../../navigation/OnboardingNavigator';
import { spacing } from '../../theme';

export function PhotosScreen({ navigation }: OnboardingScreenProps) {
  const { control, trigger } = useFormContext<ProfileValues>();
  const images = useWatch({ control, name: 'photos' }).filter(isLocalImage);
  const hasFailedUpload = useStore(
    useService(createUploadQueue).store,
    states => images.some(image => states[image.uri]?.status === 'failed'),
  );
  const [wasRefused, setWasRefused] = useState(false);

  /** Running uploads go on during the next steps. */
  async function submit(): Promise<void> {
    setWasRefused(hasFailedUpload);
    if (!hasFailedUpload && (await trigger('photos'))) {
      navigation.navigate('Bio');
    }
  }

  return (
    <SetupScreen
      step="Photos"
      title="Add your photos"
      subtitle={`Add 1 to ${MAX_PHOTO_COUNT}. The first one is your pin on the map.`}
      error={
        wasRefused && hasFailedUpload
          ? 'Retry or remove the photo that didn’t upload.'
          : undefined
      }
      action={{ label: 'Continue', onPress: submit }}
    >
      <PhotosField showsAllSlots />
      <View style={styles.footnotes}>
        <Footnote icon={ImageIcon} text="JPEG or PNG, up to 10 MB each" />
        <Footnote icon={Eye} text="Anyone who opens your profile sees them" />
      </View>
    </SetupScreen>
  );
}

const styles = StyleSheet.create({ footnotes: { gap: spacing.sm } });
