import type { LocalNotification } from '../gateways';
import type { StoredValueDefinition } from '../storage/StoredValue';

/** Whether the member wants each channel's notifications on this device. */
export const storedNotificationChannels: StoredValueDefinition<
  Record<LocalNotification['channel'], boolean>
> = {
  name: 'notificationChannels',
  initialValue: { messages: true, requests: true },
};
