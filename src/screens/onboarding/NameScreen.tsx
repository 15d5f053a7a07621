import Eye from 'lucide-react-native/icons/eye';
import { useFormContext, useWatch } from 'react-hook-form';

import { Card } from '../../components/Card';
import { useMe } from '../../context/AccountContext';
import { Fact } from '../../features/auth/components/Fact';
import { NameField } from '../../features/profile/components/ProfileTextFields';
import { SetupScreen } from '../../features/profile/components/SetupScreen';
import { type ProfileValues } from '../../features/profile/lib/profileValues';
import { formatNameAndAge, normalizeLine } from '../../lib/text';
import type { OnboardingScreenProps } from '../../navigation/OnboardingNavigator';

export function NameScreen({ navigation }: OnboardingScreenProps) {
  const { age } = useMe();
  const { control, trigger } = useFormContext<ProfileValues>();
  const name = normalizeLine(useWatch({ control, name: 'displayName' }));

  async function submit(): Promise<void> {
    if (await trigger('displayName')) {
      navigation.navigate('Photos');
    }
  }

  return (
    <SetupScreen
      step="Name"
      title="What’s your name?"
      subtitle="A first name or nickname is enough. You can change it later."
      action={{ label: 'Continue', onPress: submit }}
    >
      <NameField autoFocus enterKeyHint="next" onSubmitEditing={submit} />
      <Card>
        <Fact
          icon={Eye}
          title={
            name !== '' && age !== null
              ? formatNameAndAge(name, age)
              : 'Your name and age'
          }
          message="This is how others will see you."
        />
      </Card>
    </SetupScreen>
  );
}
