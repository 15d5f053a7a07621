import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useAccount } from '../../../context/AccountContext';
import { resolveProfile } from '../lib/profileRules';
import type { ProfileValues } from '../lib/profileValues';
import {
  getSetupDraft,
  updateSetupDraft,
  type SetupStep,
} from '../lib/setupDraft';

/** The form that spans the setup screens. Each change is stored on the device. */
export function useSetupForm(): {
  form: UseFormReturn<ProfileValues>;
  initialStep: SetupStep;
} {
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
