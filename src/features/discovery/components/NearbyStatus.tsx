import Building2 from 'lucide-react-native/icons/building-2';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../../api/errorMessages';
import { Button, type ButtonProps } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useService } from '../../../context/AccountContext';
import { useMainNavigation } from '../../../navigation/useMainNavigation';
import { spacing } from '../../../theme';
import { createGeofenceStore } from '../../geofences/lib/GeofenceStore';
import { useDiscoveryFilters } from '../hooks/useDiscoveryFilters';
import type { MemberList } from '../hooks/useMemberList';
import type { NearbyView } from '../hooks/useNearbyView';
import { NearbyStripSkeleton } from './NearbyRows';

interface NearbyStatusProps {
  view: Exclude<NearbyView, { kind: 'members' }>;
  list: MemberList;
  /** Whether a notice beside this one holds the primary action. */
  hasNotice: boolean;
}

/** Says why there is no list of members, and what to do next. */
export function NearbyStatus({ view, list, hasNotice }: NearbyStatusProps) {
  const navigation = useMainNavigation();
  const geofenceStore = useService(createGeofenceStore);
  const { activeCount, clearFilters } = useDiscoveryFilters();
  const browseAction: ButtonProps = {
    label: 'Browse a city',
    icon: Building2,
    onPress: () => navigation.navigate('CityFilter'),
  };
  const retryAction: ButtonProps = {
    label: 'Try again',
    icon: RotateCw,
    isLoading: list.isRefreshing,
    onPress: list.refresh,
  };

  switch (view.kind) {
    case 'loading':
      return (
        <View style={styles.loading}>
          <Text role="heading" variant="title">
            Looking around…
          </Text>
          <NearbyStripSkeleton />
        </View>
      );
    case 'noAccess':
      return (
        <StatusMessage
          title={view.problem.title}
          message={view.problem.message}
          actions={[view.problem.action, { ...browseAction, variant: 'plain' }]}
        />
      );
    case 'noFix':
      return (
        <StatusMessage
          title={
            view.isImprecise
              ? 'Your location is too rough'
              : 'Can’t find your location'
          }
          message="Check that location is on, or move nearer a window or outside. We keep trying."
          actions={[browseAction]}
        />
      );
    case 'geofencesUnreadable':
      return (
        <StatusMessage
          title="Couldn’t check your private places"
          message="Your location isn’t sent until we can."
          actions={[{ ...retryAction, onPress: () => geofenceStore.load() }]}
        />
      );
    case 'offline':
      return (
        <StatusMessage
          title="You’re offline"
          message="People nearby will appear when you reconnect."
          actions={[retryAction]}
        />
      );
    case 'failed':
      return (
        <StatusMessage
          title="Couldn’t load who’s nearby"
          message={getErrorMessage(list.error)}
          actions={[retryAction]}
        />
      );
    case 'empty':
      return activeCount > 0 ? (
        <StatusMessage
          title="No one nearby matches your filters"
          message="Clear them to see everyone within 300 m."
          actions={[{ label: 'Clear filters', onPress: clearFilters }]}
        />
      ) : (
        <StatusMessage
          title="No one nearby right now"
          message="We keep looking while the map is open. People appear as they come within 300 m."
          actions={[
            {
              ...browseAction,
              variant: hasNotice ? 'secondary' : 'primary',
            },
          ]}
        />
      );
  }
}

interface StatusMessageProps {
  title: string;
  message: string;
  actions: ButtonProps[];
}

function StatusMessage({ title, message, actions }: StatusMessageProps) {
  useAnnouncement(title);
  return (
    <View style={styles.message}>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text
        variant="footnote"
        color="textSecondary"
        align="center"
        style={styles.explanation}
      >
        {message}
      </Text>
      {actions.map(action => (
        <Button key={action.label} size="md" {...action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { gap: spacing.xl },
  message: { gap: spacing.xs },
  explanation: { alignSelf: 'center', maxWidth: 290, marginBottom: spacing.sm },
});
