import { useFormContext, useFormState } from 'react-hook-form';

import { useAccount } from '../../context/AccountContext';
import { InterestsField } from '../../features/profile/components/InterestsField';
import { SetupScreen } from '../../features/profile/components/SetupScreen';
import { useSaveProfile } from '../../features/profile/hooks/useSaveProfile';
import { MAX_INTEREST_COUNT } from '../../features/profile/lib/profileRules';
import type { ProfileValues } from '../../features/profile/lib/profileValues';
import { updateSetupDraft } from '../../features/profile/lib/setupDraft';
import type { OnboardingScreenProps } from '../../navigation/OnboardingNavigator';

const EARLIER_FIELDS = [
  { name: 'displayName', step: 'Name' },
  { name: 'photos', step: 'Photos' },
  { name: 'bio', step: 'Bio' },
] as const;

/** The last question, so it saves the whole profile. */
export function InterestsScreen({ navigation }: OnboardingScreenProps) {
  const account = useAccount();
  const form = useFormContext<ProfileValues>();
  const { errors } = useFormState({ control: form.control });
  const { mutate, isPending } = useSaveProfile(form);

  function showInvalidStep(): void {
    const field = EARLIER_FIELDS.find(
      ({ name }) => form.getFieldState(name).invalid,
    );
    if (field) {
      form.clearErrors('root');
      navigation.popTo(field.step);
    }
  }

  const submit = form.handleSubmit(values => {
    updateSetupDraft(account, { isSubmitted: true });
    mutate(values, {
      onSuccess: () => navigation.navigate('Location'),
      onError: showInvalidStep,
    });
  }, showInvalidStep);

  return (
    <SetupScreen
      step="Interests"
      title="What are you into?"
      subtitle={`Pick up to ${MAX_INTEREST_COUNT}. People see what you have in common.`}
      error={errors.root?.message}
      action={{
        label: 'Continue',
        isLoading: isPending,
        onPress: () => submit(),
      }}
    >
      <InterestsField />
    </SetupScreen>
  );
}
