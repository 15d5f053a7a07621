import { useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from '../../../components/TextField';
import { validateEmail } from '../lib/credentialRules';

/** Edits `email` in the enclosing `FormProvider`. */
export function EmailField(props: Partial<TextFieldProps>) {
  const { field, fieldState } = useController<{ email: string }>({
    name: 'email',
    rules: { validate: validateEmail },
  });
  return (
    <TextField
      ref={field.ref}
      label="Email"
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      inputMode="email"
      placeholder="name@example.com"
      textContentType="username"
      {...props}
    />
  );
}
