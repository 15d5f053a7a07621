import Cake from 'lucide-react-native/icons/cake';
import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';

import { getErrorMessage, getFieldErrorMessage } from '../../api/errorMessages';
import { Card } from '../../components/Card';
import { useDialogs } from '../../components/DialogProvider';
import { useMe } from '../../context/AccountContext';
import { useDateFormatters, useRuntime } from '../../context/RuntimeContext';
import { Fact } from '../../features/auth/components/Fact';
import { BirthDateFields } from '../../features/profile/components/BirthDateFields';
import { SetupScreen } from '../../features/profile/components/SetupScreen';
import { useSetBirthDate } from '../../features/profile/hooks/useSetBirthDate';
import {
  MINIMUM_AGE,
  parseBirthDate,
  splitIsoDate,
} from '../../features/profile/lib/birthDate';
import type { OnboardingScreenProps } from '../../navigation/OnboardingNavigator';

export function BirthDateScreen({ navigation }: OnboardingScreenProps) {
  const { birthDate } = useMe();
  const { session } = useRuntime();
  const dialogs = useDialogs();
  const { formatDate } = useDateFormatters();
  const { mutate, reset, error, isPending } = useSetBirthDate();
  const [typedParts, setTypedParts] = useState(splitIsoDate(null));
  const [inputError, setInputError] = useState<string>();
  const isSaved = birthDate !== null;
  const parts = isSaved ? splitIsoDate(birthDate) : typedParts;
  const result = parseBirthDate(parts, new Date());
  const fieldError = inputError ?? getFieldErrorMessage(error, 'birthDate');

  async function submit(): Promise<void> {
    if (isSaved) {
      navigation.navigate('Name');
    } else if (!result.isValid) {
      setInputError(result.message);
    } else if (await confirmAge(result.age, result.date)) {
      mutate(result.isoDate, { onSuccess: () => navigation.navigate('Name') });
    }
  }

  function confirmAge(age: number, date: Date): Promise<boolean> {
    return dialogs.confirm({
      icon: Cake,
      title: `Are you ${age}?`,
      message: `Born ${formatDate(date.getTime())}. You can’t change this later.`,
      confirmLabel: `Yes, I’m ${age}`,
      cancelLabel: 'Change date',
    });
  }

  async function leaveSetup(): Promise<void> {
    const choice = await dialogs.choose({
      title: 'Leave setup?',
      message: 'Signing out clears your answers from this phone.',
      options: [
        { value: 'signOut', label: 'Sign out' },
        { value: 'delete', label: 'Delete account', variant: 'destructive' },
      ],
      cancelLabel: 'Keep going',
    });
    if (choice === 'signOut') {
      await session.signOut('requested');
    } else if (choice === 'delete') {
      navigation.navigate('DeleteAccount');
    }
  }

  return (
    <SetupScreen
      step="BirthDate"
      title="When were you born?"
      subtitle={
        isSaved
          ? 'Your date of birth is saved and can’t be changed.'
          : `You must be ${MINIMUM_AGE} or older to use Nearish.`
      }
      error={error && !fieldError ? getErrorMessage(error) : undefined}
      action={{ label: 'Continue', isLoading: isPending, onPress: submit }}
      onLeave={leaveSetup}
    >
      <BirthDateFields
        value={parts}
        error={fieldError}
        isReadOnly={isSaved}
        onChange={(part, digits) => {
          setTypedParts(current => ({ ...current, [part]: digits }));
          setInputError(undefined);
          reset();
        }}
      />
      <Card>
        <Fact
          icon={Eye}
          title={
            result.isValid && result.age >= MINIMUM_AGE
              ? `You’ll appear as ${result.age}`
              : 'Your birthday stays private'
          }
          message="Others see your age, not this date."
        />
      </Card>
    </SetupScreen>
  );
}
