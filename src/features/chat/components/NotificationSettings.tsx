import BellOff from 'lucide-react-native/icons/bell-off';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { SwitchRow } from '../../../components/SwitchRow';
import { useAccount, useStoredValue } from '../../../context/AccountContext';
import { usePermissionStatus } from '../../../context/RuntimeContext';
import { usePermissionPrompt } from '../../../context/usePermissionPrompt';
import { runDetached } from '../../../lib/logError';
import { storedNotificationChannels } from '../../../notifications/notificationSettings';

export function NotificationSettings() {
  const { storage } = useAccount();
  const channels = useStoredValue(storedNotificationChannels);
  const status = usePermissionStatus('notifications');
  const prompt = usePermissionPrompt('notifications', 'Allow notifications');

  function saveChannels(changes: Partial<typeof channels>): void {
    runDetached(
      'Storing notification settings',
      storage.open(storedNotificationChannels).set({ ...channels, ...changes }),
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
            subtitle={prompt.label}
            onPress={prompt.onPress}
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
