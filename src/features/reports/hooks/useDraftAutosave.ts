import { useEffect, useState } from 'react';

import { useAccount } from '../../../context/AccountContext';
import { logError } from '../../../lib/logError';
import {
  storedReportDrafts,
  upsertDraft,
  type DraftForm,
  type ReportDraft,
} from '../lib/reportDraft';

/** Stores the form on each change. `hasFailed` describes the latest write. */
export function useDraftAutosave({ subscribe }: DraftForm): {
  hasFailed: boolean;
} {
  const storedDrafts = useAccount().storage.open(storedReportDrafts);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    async function saveDraft(draft: ReportDraft): Promise<void> {
      try {
        await storedDrafts.update(drafts => upsertDraft(drafts, draft));
        setHasFailed(false);
      } catch (error) {
        logError('Storing a report draft', error);
        setHasFailed(true);
      }
    }

    return subscribe({
      formState: { values: true },
      callback: ({ values }) => saveDraft({ ...values }),
    });
  }, [storedDrafts, subscribe]);

  return { hasFailed };
}
