import type { FieldValues, UseFormReturn } from 'react-hook-form';

export interface SubmittableForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  submit(): Promise<void>;
}
