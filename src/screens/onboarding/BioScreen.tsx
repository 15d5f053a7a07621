import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useFormContext, useWatch } from 'react-hook-form';

import { Footnote } from '../../components/Footnote';
import { BioField } from '../../features/profile/components/ProfileTextFields';
import { SetupScreen } from '../../features/profile/components/SetupScreen';
import type { ProfileValues } from '../../features/profile/lib/profileValues';
import type { OnboardingScreenProps } from '../../navigation/OnboardingNavigator';

export function BioScreen({ navigation }: OnboardingScreenProps) {
  const { control, trigger } = useFormContext<ProfileValues>();
  const isBlank = useWatch({ control, name: 'bio' }).trim() === '';

  async function submit(): Promise<void> {
    if (await trigger('bio')) {
      navigation.navigate('Interests');
    }
  }

  return (
    <SetupScreen
      step="Bio"
      title="Say a little about you"
      subtitle="Give people an easy way to say hello."
      action={{
        label: isBlank ? 'Skip for now' : 'Continue',
        variant: isBlank ? 'secondary' : 'primary',
        onPress: submit,
      }}
    >
      <BioField autoFocus />
      <Footnote
        icon={ShieldCheck}
        text="Leave out where you live or work, and your phone number"
      />
    </SetupScreen>
  );
}
