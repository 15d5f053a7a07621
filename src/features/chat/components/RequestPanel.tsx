import Flag from 'lucide-react-native/icons/flag';
import Reply from 'lucide-react-native/icons/reply';

import { Button } from '../../../components/Button';
import type { ThreadActions } from '../hooks/useThreadActions';
import { DockPanel } from './DockPanel';

interface RequestPanelProps {
  senderName: string;
  actions: ThreadActions;
  onReply(): void;
}

export function RequestPanel({
  senderName,
  actions,
  onReply,
}: RequestPanelProps) {
  return (
    <DockPanel
      title={`${senderName} wants to chat`}
      message="If you ignore this, they won’t be told."
      buttons={[
        {
          label: 'Ignore',
          variant: 'secondary',
          isLoading: actions.isIgnoring,
          onPress: actions.ignoreRequest,
        },
        {
          label: 'Report',
          variant: 'destructive',
          icon: Flag,
          onPress: actions.reportMember,
        },
      ]}
    >
      <Button label="Reply" size="md" icon={Reply} onPress={onReply} />
    </DockPanel>
  );
}
