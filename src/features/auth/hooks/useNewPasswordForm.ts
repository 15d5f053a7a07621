import { useRef } from 'react';
import { useForm } from 'react-hook-form';

import { hasErrorCode } from '../../../api/ApiError';
import { registerAccount, resetPassword } from '../../../api/auth';
import { applyServerError } from '../../../api/formErrors';
import type { Schemas, TokenPair } from '../../../api/types';
import { useDialogs } from '../../../components/DialogProvider';
import { useRuntime } from '../../../context/RuntimeContext';
import type { SubmittableForm } from '../../../lib/forms';
import type { CodePurpose } from '../lib/credentialRules';

/**
 * The server reveals whether an address has an account only after a correct
 * code. That code then still works for the other purpose, which is offered.
 */
const FLOWS = {
  register: {
    send: registerAccount,
    mismatchCode: 'email_taken',
    sendAlternative: resetPassword,
    offer: {
      title: 'You already have an account',
      message:
        'Sign in with the password you just chose? It replaces your old one and signs out your other phones.',
      confirmLabel: 'Use this password',
    },
  },
  resetPassword: {
    send: resetPassword,
    mismatchCode: 'account_not_found',
    sendAlternative: registerAccount,
    offer: {
      title: 'No account for this email',
      message:
        'Create one with this password? You must be 18 or older and follow the community rules.',
      confirmLabel: 'Create account',
    },
  },
} as const;

interface NewPasswordForm extends SubmittableForm<{
  verificationCode: string;
  password: string;
}> {
  isPasswordSaved: boolean;
}

/** Exchanges a mailed code and a new password for a session. */
export function useNewPasswordForm(
  purpose: CodePurpose,
  email: string,
): NewPasswordForm {
  const { publicHttp, session } = useRuntime();
  const dialogs = useDialogs();
  const form = useForm({
    defaultValues: { verificationCode: '', password: '' },
  });
  // A code works once, so its tokens are kept in case `signIn` must be retried.
  const tokensRef = useRef<TokenPair | null>(null);

  async function fetchTokens(
    body: Schemas['NewPasswordRequest'],
  ): Promise<TokenPair> {
    const { send, mismatchCode, sendAlternative, offer } = FLOWS[purpose];
    try {
      return await send(publicHttp, body);
    } catch (error) {
      if (hasErrorCode(error, mismatchCode) && (await dialogs.confirm(offer))) {
        return sendAlternative(publicHttp, body);
      }
      throw error;
    }
  }

  const submit = form.handleSubmit(async values => {
    try {
      tokensRef.current ??= await fetchTokens({ email, ...values });
      await session.signIn(tokensRef.current);
    } catch (error) {
      applyServerError(error, form.setError, ['verificationCode', 'password']);
    }
  });

  return {
    form,
    submit: () => submit(),
    isPasswordSaved: tokensRef.current !== null,
  };
}
