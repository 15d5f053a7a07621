import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getErrorMessage } from '../../../api/errorMessages';
import { useToasts } from '../../../components/ToastProvider';
import { useAccount } from '../../../context/AccountContext';
import { logError, runDetached } from '../../../lib/logError';
import type { MainStackParamList } from '../../../navigation/types';
import { useMainNavigation } from '../../../navigation/useMainNavigation';
import { useBlockMember } from '../../blocking/hooks/useBlockMember';
import type { ValidDraft } from '../lib/reportDraft';
import { submitReport } from '../lib/submitReport';
import { REPORTS_KEY } from './useReports';

type Outcome = MainStackParamList['ReportSubmitted'];

/**
 * Submits the draft, blocks its subject if asked, and opens the confirmation.
 * A member who has left the form gets the outcome as a toast.
 */
export function useSubmitReport(): UseMutationResult<
  Outcome,
  Error,
  ValidDraft
> {
  const account = useAccount();
  const navigation = useMainNavigation();
  const toasts = useToasts();
  const { mutateAsync: blockMember } = useBlockMember();

  async function submitAndBlock(draft: ValidDraft): Promise<Outcome> {
    const { caseId } = await submitReport(account, draft);
    const subject = draft.subject ?? undefined;
    if (!subject || !draft.shouldBlock) {
      return { caseId, subject };
    }
    try {
      await blockMember(subject.userId);
      return { caseId, subject, blockResult: 'blocked' };
    } catch (error) {
      logError('Blocking after a report', error);
      return { caseId, subject, blockResult: 'failed' };
    }
  }

  function handleSuccess(outcome: Outcome): void {
    account.gateways.haptics.trigger('success');
    runDetached(
      'Refetching reports',
      account.queryClient.invalidateQueries({ queryKey: REPORTS_KEY }),
    );
    if (navigation.isFocused()) {
      navigation.replace('ReportSubmitted', outcome);
    } else if (outcome.blockResult === 'failed') {
      toasts.showFailure('Report sent, but the block didn’t go through.');
    } else {
      toasts.showSuccess(`Report sent. Your case ID is ${outcome.caseId}.`);
    }
  }

  function handleError(error: Error): void {
    if (!navigation.isFocused()) {
      toasts.showFailure(`Your report wasn’t sent. ${getErrorMessage(error)}`);
    }
  }

  return useMutation({
    mutationFn: submitAndBlock,
    onSuccess: handleSuccess,
    onError: handleError,
  });
}
