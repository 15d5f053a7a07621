import { useForm } from 'react-hook-form';

import { requestCode } from '../../../api/auth';
import { applyServerError } from '../../../api/formErrors';
import { useRuntime } from '../../../context/RuntimeContext';
import type { SubmittableForm } from '../../../lib/forms';

/** Mails a code to the entered address, then calls `onCodeSent`. */
export function useEmailForm(
  initialEmail: string,
  onCodeSent: (email: string) => void,
): SubmittableForm<{ email: string }> {
  const { publicHttp } = useRuntime();
  const form = useForm({ defaultValues: { email: initialEmail } });

  const submit = form.handleSubmit(async values => {
    const email = values.email.trim();
    try {
      await requestCode(publicHttp, { email });
      onCodeSent(email);
    } catch (error) {
      applyServerError(error, form.setError, ['email']);
    }
  });

  return { form, submit: () => submit() };
}
