import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { fetchAccountExport } from '../../../api/account';
import { getErrorMessage } from '../../../api/errorMessages';
import { useToasts } from '../../../components/ToastProvider';
import { useAccount } from '../../../context/AccountContext';

/** Downloads the export and opens the system's save dialog. Shows the outcome. */
export function useExportAccount(): UseMutationResult<boolean, Error, void> {
  const { http, gateways } = useAccount();
  const toasts = useToasts();
  return useMutation({
    mutationFn: async () =>
      gateways.shareSheet.saveFile({
        fileName: 'nearish-data.json',
        mimeType: 'application/json',
        content: JSON.stringify(await fetchAccountExport(http), null, 2),
      }),
    onSuccess: isSaved => isSaved && toasts.showSuccess('Your data is saved'),
    onError: error =>
      toasts.showFailure(
        `Couldn’t download your data. ${getErrorMessage(error)}`,
      ),
  });
}
