import Flag from 'lucide-react-native/icons/flag';

import { RowGroup } from '../../components/Card';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import { TabScreen } from '../../components/TabScreen';
import { useService } from '../../context/AccountContext';
import { ActiveShareCard } from '../../features/safety/components/ActiveShareCard';
import { LocationAccessBanner } from '../../features/safety/components/LocationAccessBanner';
import { PanicCard } from '../../features/safety/components/PanicCard';
import { SafetyTiles } from '../../features/safety/components/SafetyTiles';
import { ShareSyncNotices } from '../../features/safety/components/ShareSyncNotices';
import { TrustedContactsCard } from '../../features/safety/components/TrustedContactsCard';
import { useRunningShares } from '../../features/safety/hooks/useShares';
import { createPanicCountdown } from '../../features/safety/lib/PanicCountdown';
import { useMainNavigation } from '../../navigation/useMainNavigation';

export function SecurityCenterScreen() {
  const navigation = useMainNavigation();
  const countdown = useService(createPanicCountdown);
  const shares = useRunningShares();

  function startPanic(): void {
    countdown.start();
    navigation.navigate('Panic');
  }

  // Panic and Emergency Call never move: notices and shares appear below them.
  return (
    <TabScreen title="Security Center">
      <PanicCard onPress={startPanic} />
      <SafetyTiles
        onShareLocation={() => navigation.navigate('ShareLocation')}
      />
      <LocationAccessBanner />
      {shares.map(share => (
        <ActiveShareCard key={share.id} share={share} />
      ))}
      <ShareSyncNotices />
      <TrustedContactsCard
        onPress={() => navigation.navigate('TrustedContacts')}
      />
      <RowGroup>
        <ListRow
          leading={<IconDisc icon={Flag} color="warning" />}
          title="Report a Problem"
          subtitle="Our team reviews every report."
          onPress={() => navigation.navigate('Report')}
        />
      </RowGroup>
    </TabScreen>
  );
}
