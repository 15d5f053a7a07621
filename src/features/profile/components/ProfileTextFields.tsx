import { TextField, type TextFieldProps } from '../../../components/TextField';
import { useProfileField } from '../hooks/useProfileField';
import { MAX_BIO_LENGTH, MAX_NAME_LENGTH } from '../lib/profileRules';

export function NameField(props: Partial<TextFieldProps>) {
  const { setValue, ...field } = useProfileField('displayName');
  return (
    <TextField
      label="Name"
      hint={`Up to ${MAX_NAME_LENGTH} characters`}
      onChangeText={setValue}
      autoCapitalize="words"
      autoComplete="given-name"
      autoCorrect={false}
      {...field}
      {...props}
    />
  );
}

export function BioField(props: Partial<TextFieldProps>) {
  const { setValue, ...field } = useProfileField('bio');
  return (
    <TextField
      label="Bio"
      hint="Optional"
      placeholder="New in town and looking for a running buddy…"
      onChangeText={setValue}
      maxCharacters={MAX_BIO_LENGTH}
      multiline
      {...field}
      {...props}
    />
  );
}
