import type { TrustedContact } from '../../../api/safety';
import type { Gateways } from '../../../gateways';
import { logError, runDetached } from '../../../lib/logError';

/**
 * Opens the text composer and resolves to true. When there is none, or it
 * fails, opens the share sheet instead and resolves to false.
 */
export async function composeText(
  { sms, shareSheet }: Gateways,
  recipients: TrustedContact[],
  body: string,
): Promise<boolean> {
  const isOpened = await sms
    .openComposer({
      recipients: recipients.map(contact => contact.phoneE164),
      body,
    })
    .catch(error => {
      logError('Opening the composer', error);
      return false;
    });
  if (!isOpened) {
    runDetached('Opening the share sheet', shareSheet.shareText(body));
  }
  return isOpened;
}
