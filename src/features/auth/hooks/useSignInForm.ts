import { useForm } from 'react-hook-form';

import { hasErrorCode } from '../../../api/ApiError';
import { createSession } from '../../../api/auth';
import { getErrorMessage } from '../../../api/errorMessages';
import { applyServerError } from '../../../api/formErrors';
import { useRuntime } from '../../../context/RuntimeContext';
import type { SubmittableForm } from '../../../lib/forms';

export function useSignInForm(): SubmittableForm<{
  email: string;
  password: string;
}> {
  const { publicHttp, session } = useRuntime();
  const form = useForm({
    defaultValues: { email: '', password: '' },
  });

  const submit = form.handleSubmit(async ({ email, password }) => {
    try {
      const credentials = { email: email.trim(), password };
      await session.signIn(await createSession(publicHttp, credentials));
    } catch (error) {
      if (hasErrorCode(error, 'invalid_credentials')) {
        form.setError('password', { message: getErrorMessage(error) });
      } else {
        applyServerError(error, form.setError, ['email', 'password']);
      }
    }
  });

  return { form, submit: () => submit() };
}
