import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { InterestsField } from '../../features/profile/components/InterestsField';
import { PhotosField } from '../../features/profile/components/PhotosField';
import {
  BioField,
  NameField,
} from '../../features/profile/components/ProfileTextFields';
import { useEditProfile } from '../../features/profile/hooks/useEditProfile';
import { spacing } from '../../theme';

export function EditProfileScreen() {
  const { form, isSaving, submit } = useEditProfile();
  const { errors, isDirty } = form.formState;
  // The invalid field may be scrolled out of view.
  const fieldSummary =
    Object.keys(errors).length > 0
      ? 'Check the marked fields, then save.'
      : null;
  return (
    <FormProvider {...form}>
      <Screen
        header={<ScreenHeader title="Edit profile" />}
        footer={
          <>
            <FieldError message={errors.root?.message ?? fieldSummary} />
            <Button
              label="Save"
              disabled={!isDirty}
              isLoading={isSaving}
              onPress={submit}
            />
          </>
        }
      >
        <View style={[styles.fields, isSaving && styles.locked]}>
          <Section title="Photos" hint="The first is your pin on the map">
            <PhotosField />
          </Section>
          <NameField />
          <BioField />
          <InterestsField />
        </View>
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.xl },
  locked: { pointerEvents: 'none' },
});
