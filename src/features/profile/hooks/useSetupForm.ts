import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useAccount } from '../../../context/AccountContext';
import { resolveProfile } from '../lib/profileRules';
import { getSetupDraft, updateSetupDraft } from '../lib/setupDraft';

/** The form that spans the setup screens. Each change is stored on the device. */
export function useSetupForm() {
  const account = useAccount();
  const [initialDraft] = useState(() => getSetupDraft(account));
  const form = useForm({
    defaultValues: initialDraft.values,
    resolver: resolveProfile,
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          updateSetupDraft(account, { values: { ...values } }),
      }),
    [account, form],
  );

  return { form, initialStep: initialDraft.step };
}
