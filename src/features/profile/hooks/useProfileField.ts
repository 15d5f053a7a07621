import {
  useController,
  useFormContext,
  type RefCallBack,
} from 'react-hook-form';

import type { ProfileValues } from '../lib/profileValues';

interface ProfileField<Value> {
  ref: RefCallBack;
  value: Value;
  error: string | undefined;
  setValue(value: Value): void;
}

/** One field of the enclosing profile form. A change clears its error. */
export function useProfileField<Name extends keyof ProfileValues>(
  name: Name,
): ProfileField<ProfileValues[Name]> {
  const { clearErrors } = useFormContext<ProfileValues>();
  const { field, fieldState } = useController<ProfileValues, Name>({ name });
  return {
    ref: field.ref,
    value: field.value,
    error: fieldState.error?.message,
    setValue(value: ProfileValues[Name]): void {
      clearErrors(name);
      field.onChange(value);
    },
  };
}
