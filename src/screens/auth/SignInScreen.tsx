import { Controller, FormProvider } from 'react-hook-form';

import { Button } from '../../components/Button';
import { EmailField } from '../../features/auth/components/EmailField';
import { PasswordField } from '../../features/auth/components/PasswordField';
import { QuestionScreen } from '../../features/auth/components/QuestionScreen';
import { useSignInForm } from '../../features/auth/hooks/useSignInForm';
import type { AuthScreenProps } from '../../navigation/AuthNavigator';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>) {
  const { form, submit } = useSignInForm();
  const { errors, isSubmitting } = form.formState;
  return (
    <FormProvider {...form}>
      <QuestionScreen
        title="Welcome back"
        subtitle="Sign in to see who’s around."
        error={errors.root?.message}
        action={{ label: 'Sign in', isLoading: isSubmitting, onPress: submit }}
      >
        <EmailField
          autoFocus
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <Controller
          control={form.control}
          name="password"
          rules={{ required: 'Enter your password.' }}
          render={({ field }) => (
            <PasswordField
              ref={field.ref}
              label="Password"
              value={field.value}
              error={errors.password?.message}
              onChangeText={field.onChange}
              enterKeyHint="go"
              onSubmitEditing={submit}
            />
          )}
        />
        <Button
          label="Forgot your password?"
          variant="plain"
          size="sm"
          onPress={() =>
            navigation.navigate('Email', {
              purpose: 'resetPassword',
              email: form.getValues('email'),
            })
          }
        />
      </QuestionScreen>
    </FormProvider>
  );
}
