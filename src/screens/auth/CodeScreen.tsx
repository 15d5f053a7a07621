import { Controller } from 'react-hook-form';

import { Text } from '../../components/Text';
import { CodeField } from '../../features/auth/components/CodeField';
import { PasswordField } from '../../features/auth/components/PasswordField';
import { QuestionScreen } from '../../features/auth/components/QuestionScreen';
import { ResendCodeButton } from '../../features/auth/components/ResendCodeButton';
import { useNewPasswordForm } from '../../features/auth/hooks/useNewPasswordForm';
import {
  CODE_LENGTH,
  MIN_PASSWORD_LENGTH,
  validateCode,
  validateNewPassword,
} from '../../features/auth/lib/credentialRules';
import type { AuthScreenProps } from '../../navigation/AuthNavigator';

const LABELS = {
  register: { password: 'Choose a password', action: 'Create account' },
  resetPassword: { password: 'New password', action: 'Save and sign in' },
};

export function CodeScreen({ route }: AuthScreenProps<'Code'>) {
  const { purpose, email } = route.params;
  const { form, submit, isPasswordSaved } = useNewPasswordForm(purpose, email);
  const { errors, isSubmitting } = form.formState;
  const labels = LABELS[purpose];
  return (
    <QuestionScreen
      title="Check your email"
      subtitle={
        <>
          We sent a code to <Text weight="semibold">{email}</Text>. It works for
          10 minutes.
        </>
      }
      error={errors.root?.message}
      action={{
        label: labels.action,
        isLoading: isSubmitting,
        onPress: submit,
      }}
    >
      <Controller
        control={form.control}
        name="verificationCode"
        rules={{ validate: validateCode }}
        render={({ field }) => (
          <CodeField
            ref={field.ref}
            value={field.value}
            error={errors.verificationCode?.message}
            onChange={code => {
              field.onChange(code);
              if (code.length === CODE_LENGTH) {
                form.setFocus('password');
              }
            }}
          />
        )}
      />
      <Controller
        control={form.control}
        name="password"
        rules={{ validate: validateNewPassword }}
        render={({ field }) => (
          <PasswordField
            ref={field.ref}
            label={labels.password}
            hint={`${MIN_PASSWORD_LENGTH} or more characters`}
            value={field.value}
            error={errors.password?.message}
            onChangeText={field.onChange}
            autoComplete="new-password"
            enterKeyHint="go"
            readOnly={isPasswordSaved}
            onSubmitEditing={submit}
          />
        )}
      />
      <ResendCodeButton
        email={email}
        onSent={() => form.resetField('verificationCode')}
      />
    </QuestionScreen>
  );
}
