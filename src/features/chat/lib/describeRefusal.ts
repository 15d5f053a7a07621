import { ApiError } from '../../../api/ApiError';
import {
  getErrorMessage,
  getFieldErrorMessage,
} from '../../../api/errorMessages';
import { MINUTE_MS, type DateFormatters } from '../../../lib/time';
import { formatUpcomingTime } from './chatDates';
import type { Refusal } from './Outbox';

/** The sentence that tells the member why a message was not sent. */
export function describeRefusal(
  { code, bodyErrorCode, retryAt }: Refusal,
  now: number,
  formatters: DateFormatters,
): string {
  const fields = { body: bodyErrorCode };
  const error = new ApiError({ code, message: code, fields });
  if (code !== 'request_limit_reached' || !retryAt) {
    return getFieldErrorMessage(error, 'body') ?? getErrorMessage(error);
  }
  if (retryAt <= now) {
    return 'You can start new chats again.';
  }
  // Rounded up, so that the limit has ended at the time shown.
  const shownAt = Math.ceil(retryAt / MINUTE_MS) * MINUTE_MS;
  const time = formatUpcomingTime(shownAt, now, formatters);
  return `${getErrorMessage(error)} You can start another ${time}.`;
}
