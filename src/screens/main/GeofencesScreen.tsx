import House from 'lucide-react-native/icons/house';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '../../components/Card';
import { ErrorState } from '../../components/EmptyState';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { SkeletonRows } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useService } from '../../context/AccountContext';
import { GeofenceForm } from '../../features/geofences/components/GeofenceForm';
import { GeofenceRow } from '../../features/geofences/components/GeofenceRow';
import { MissingGeofencesCard } from '../../features/geofences/components/MissingGeofencesCard';
import { useGeofences } from '../../features/geofences/hooks/useGeofences';
import { MAX_GEOFENCE_COUNT } from '../../features/geofences/lib/geofence';
import { createGeofenceStore } from '../../features/geofences/lib/GeofenceStore';
import { spacing } from '../../theme';

export function GeofencesScreen() {
  const geofenceStore = useService(createGeofenceStore);
  const { status, geofences, areMissing } = useGeofences();
  return (
    <Screen header={<ScreenHeader title="Private places" />}>
      {status === 'loading' && <SkeletonRows rowCount={2} />}
      {status === 'failed' && (
        <ErrorState
          title="Couldn’t open your private places"
          error={null}
          onRetry={() => geofenceStore.load()}
        />
      )}
      {status === 'loaded' && (
        <>
          {areMissing ? (
            <MissingGeofencesCard />
          ) : (
            <View style={styles.intro}>
              {geofences.length === 0 && <IconDisc icon={House} size="lg" />}
              <Text
                color="textSecondary"
                align={geofences.length === 0 ? 'center' : undefined}
              >
                Near a private place you’re on no one’s map, and you can still
                browse and chat.
              </Text>
            </View>
          )}
          {geofences.length > 0 && (
            <Section
              title="Your places"
              hint={`${geofences.length} of ${MAX_GEOFENCE_COUNT}`}
            >
              <RowGroup>
                {geofences.map(geofence => (
                  <GeofenceRow key={geofence.id} geofence={geofence} />
                ))}
              </RowGroup>
            </Section>
          )}
          <GeofenceForm key={geofences.length} />
          <Section title="How it works">
            <RowGroup>
              <ListRow
                icon={Shuffle}
                title="A wide, off-centre area"
                subtitle="It reaches 600 m and is shifted at random. Its edge can show your neighbourhood, but not your door."
              />
              <ListRow
                icon={LockKeyhole}
                title="Only on this phone"
                subtitle="Your places are never uploaded. On a new phone you start hidden."
              />
            </RowGroup>
          </Section>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.md },
});
