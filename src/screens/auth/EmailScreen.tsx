import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { FormProvider } from 'react-hook-form';

import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { EmailField } from '../../features/auth/components/EmailField';
import { QuestionScreen } from '../../features/auth/components/QuestionScreen';
import { useEmailForm } from '../../features/auth/hooks/useEmailForm';
import type { AuthScreenProps } from '../../navigation/AuthNavigator';

const TEXTS = {
  register: {
    title: 'What’s your email?',
    subtitle:
      'We’ll send a code to check it’s you. Other members never see your email.',
  },
  resetPassword: {
    title: 'Reset your password',
    subtitle: 'We’ll email you a code, and you’ll choose a new password.',
  },
};

export function EmailScreen({ navigation, route }: AuthScreenProps<'Email'>) {
  const { purpose, email: initialEmail = '' } = route.params;
  const { form, submit } = useEmailForm(initialEmail, email =>
    navigation.navigate('Code', { purpose, email }),
  );
  const { errors, isSubmitting } = form.formState;
  return (
    <FormProvider {...form}>
      <QuestionScreen
        {...TEXTS[purpose]}
        error={errors.root?.message}
        action={{
          label: 'Send code',
          isLoading: isSubmitting,
          onPress: submit,
        }}
      >
        <EmailField autoFocus enterKeyHint="send" onSubmitEditing={submit} />
        {purpose === 'register' && (
          <RowGroup>
            <ListRow
              icon={HeartHandshake}
              title="Community rules"
              subtitle="By joining, you agree to follow them."
              onPress={() => navigation.navigate('CommunityRules')}
            />
          </RowGroup>
        )}
      </QuestionScreen>
    </FormProvider>
  );
}
