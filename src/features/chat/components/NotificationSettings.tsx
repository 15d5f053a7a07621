import BellOff from 'lucide-react-native/icons/bell-off';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { SwitchRow } from '../../../components/SwitchRow';
import { useAccount, useStoredValue } from '../../../context/AccountContext';
import { usePermissionStatus } from '../../../context/RuntimeContext';
import { runDetached } from '../../../lib/logError';
import { storedNotificationChannels } from '../../../notifications/notificationSettings';

export function NotificationSettings() {
  const { gateways, permissions, storage } = useAccount();
  const channels = useStoredValue(storedNotificationChannels);
  const status = usePermissionStatus('notifications');
  const isRequestable = status === 'requestable';

  function saveChannels(changes: Partial<typeof channels>): void {
    runDetached(
      'Storing notification settings',
      storage.open(storedNotificationChannels).set({ ...channels, ...changes }),
    );
  }

  function requestPermission(): void {
    runDetached(
      'Requesting notifications',
      isRequestable
        ? permissions.request('notifications')
        : gateways.permissions.openSettings(),
    );
  }

  return (
    <Section title="Notifications" color="textSecondary">
      <RowGroup>
        {status !== 'granted' && (
          <ListRow
            icon={BellOff}
            iconColor="warning"
            title="Notifications are off"
            subtitle={
              isRequestable
                ? 'Allow them to hear about new messages.'
                : 'Allow them in your phone’s settings.'
            }
            onPress={requestPermission}
          />
        )}
        <SwitchRow
          icon={MessageCircle}
          title="Messages"
          isOn={channels.messages}
          onChange={messages => saveChannels({ messages })}
        />
        <SwitchRow
          icon={Inbox}
          title="Requests"
          isOn={channels.requests}
          onChange={requests => saveChannels({ requests })}
        />
      </RowGroup>
    </Section>
  );
}
