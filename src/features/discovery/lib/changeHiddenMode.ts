import { isRetryable } from '../../../api/ApiError';
import { updateHidden } from '../../../api/discovery';
import type { Account } from '../../../session/Account';

/** The server may or may not have turned Hidden Mode off. */
export class UnconfirmedVisibilityError extends Error {}

/**
 * Sets `hidden` on the server and in `account.me`. When the outcome is unknown,
 * `account.me` says visible until the next `GET /me`, which is the safe error.
 */
export async function changeHiddenMode(
  account: Account,
  hidden: boolean,
): Promise<void> {
  const wasOnline = account.gateways.connectivity.isOnline();
  try {
    const me = await updateHidden(account.http, hidden);
    account.setMe({ hidden: me.hidden });
  } catch (error) {
    if (!wasOnline || !isRetryable(error)) {
      throw error;
    }
    // The server may have applied a change whose response was lost.
    const isKnown = await account.refreshMe().then(
      () => true,
      () => false,
    );
    if (!isKnown && !hidden) {
      account.setMe({ hidden: false });
      throw new UnconfirmedVisibilityError('PUT /me/hidden got no response.');
    }
    if (account.me.get().hidden !== hidden) {
      throw error;
    }
  }
}
