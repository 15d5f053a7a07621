import ImageOff from 'lucide-react-native/icons/image-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Warning } from '../../../api/reports';
import { Text } from '../../../components/Text';
import { navigationRef } from '../../../navigation/navigationRef';
import { useAccountUpdates } from '../hooks/useAccountUpdates';
import { useCanShowNotice } from '../hooks/useCanShowNotice';
import { useClosedCases } from '../hooks/useClosedCases';
import { useWarnings } from '../hooks/useWarnings';
import { ClosedCaseCard } from './ClosedCaseCard';
import { NoticeCard } from './NoticeCard';

const WARNING_HEADINGS = {
  conduct: { icon: TriangleAlert, title: 'A warning from our team' },
  photo_removed: { icon: ImageOff, title: 'We removed one of your photos' },
} satisfies Record<Warning['kind'], unknown>;

/** Shows the oldest unacknowledged warning, or else the newly closed cases. */
export function ModerationNotice() {
  useAccountUpdates();
  const canShowNotice = useCanShowNotice();
  const { warnings, acknowledge } = useWarnings();
  const closedCases = useClosedCases();
  const [warning] = warnings;

  if (!canShowNotice) {
    return null;
  }
  if (!warning) {
    return (
      <ClosedCaseCard
        reports={closedCases.reports}
        onDismiss={closedCases.dismiss}
      />
    );
  }
  return (
    <NoticeCard
      key={warning.id}
      {...WARNING_HEADINGS[warning.kind]}
      color="warning"
      primaryAction={{
        label: 'I understand',
        onPress: () => acknowledge(warning.id),
      }}
      secondaryAction={{
        label: 'See the rules',
        onPress: () => navigationRef.navigate('CommunityRules'),
      }}
    >
      <Text>{warning.message}</Text>
    </NoticeCard>
  );
}
