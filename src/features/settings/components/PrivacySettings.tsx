import Ban from 'lucide-react-native/icons/ban';
import EyeOff from 'lucide-react-native/icons/eye-off';
import House from 'lucide-react-native/icons/house';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';

import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { SwitchRow } from '../../../components/SwitchRow';
import { useMainNavigation } from '../../../navigation/useMainNavigation';
import { useBlockedMembers } from '../../blocking/hooks/useBlockedMembers';
import { useHiddenMode } from '../../discovery/hooks/useHiddenMode';
import { useGeofences } from '../../geofences/hooks/useGeofences';

export function PrivacySettings() {
  const navigation = useMainNavigation();
  const { isHidden, isPending, setHidden } = useHiddenMode();
  const { geofences } = useGeofences();
  const blocks = useBlockedMembers();
  return (
    <Section title="Privacy" color="textSecondary">
      <RowGroup>
        <SwitchRow
          icon={EyeOff}
          title="Hidden Mode"
          isOn={isHidden}
          disabled={isPending}
          onChange={setHidden}
        />
        <ListRow
          icon={House}
          title="Private places"
          value={formatRowCount(geofences.length)}
          onPress={() => navigation.navigate('Geofences')}
        />
        <ListRow
          icon={Ban}
          title="Blocked users"
          value={formatRowCount(blocks.data?.length, blocks.hasNextPage)}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
        <ListRow
          icon={LocateFixed}
          title="How location is protected"
          onPress={() => navigation.navigate('LocationPrivacy')}
        />
      </RowGroup>
    </Section>
  );
}

function formatRowCount(count = 0, hasMore = false): string | undefined {
  return count > 0 ? `${count}${hasMore ? '+' : ''}` : undefined;
}
