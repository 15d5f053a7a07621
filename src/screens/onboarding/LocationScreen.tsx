import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useWindowDimensions } from 'react-native';

import portrait3 from '../../assets/portrait-3.png';
import portrait5 from '../../assets/portrait-5.png';
import portrait6 from '../../assets/portrait-6.png';
import { MapIllustration } from '../../components/MapIllustration';
import { PhotoPin, RadiusLabel } from '../../components/MapMarkers';
import { useAccount, useMe } from '../../context/AccountContext';
import { usePermissionStatus } from '../../context/RuntimeContext';
import { Fact } from '../../features/auth/components/Fact';
import { SetupScreen } from '../../features/profile/components/SetupScreen';
import { finishSetup } from '../../features/profile/lib/setupDraft';
import { runDetached } from '../../lib/logError';
import { useIsShortScreen } from '../../lib/useIsShortScreen';
import { createThemedStyles, radius, spacing } from '../../theme';

const MAP_HEIGHT_FRACTION = 0.3;
const PINS = [
  { source: portrait5, x: -0.5, y: -0.33 },
  { source: portrait6, x: 0.6, y: -0.1 },
  { source: portrait3, x: -0.2, y: 0.57 },
];

export function LocationScreen() {
  const account = useAccount();
  // The member may already have gone visible on another device.
  const { hidden } = useMe();
  const willPrompt = usePermissionStatus('location') === 'requestable';
  const isShort = useIsShortScreen();

  /** Any answer leads to the map, which explains a missing permission. */
  function requestLocation(): void {
    runDetached(
      'Requesting location',
      account.permissions
        .request('location')
        .finally(() => finishSetup(account)),
    );
  }

  return (
    <SetupScreen
      step="Location"
      title="See who’s nearby"
      subtitle="Nearish needs your precise location to find people within 300&nbsp;m of you."
      actionHint={
        willPrompt ? 'Your phone will ask for permission next.' : undefined
      }
      action={{ label: 'Continue', onPress: requestLocation }}
    >
      {!isShort && <NearbyIllustration />}
      <Fact
        icon={Lock}
        title="Your exact spot stays private"
        message="Others see that you’re within 300&nbsp;m, and your city."
      />
      {hidden && (
        <Fact
          icon={EyeOff}
          title="You start hidden"
          message="No one sees you until you go visible."
        />
      )}
      <Fact
        icon={Smartphone}
        title="Used only while the app is open"
        message="Or during a live share that you start."
      />
    </SetupScreen>
  );
}

function NearbyIllustration() {
  const styles = useStyles();
  const mapHeight = useWindowDimensions().height * MAP_HEIGHT_FRACTION;
  const circleRadius = mapHeight / 2 - spacing.xl;
  return (
    <MapIllustration
      radiusPoints={circleRadius}
      insets={{ top: spacing.sm, bottom: 0 }}
      markers={[
        { id: 'radius', x: 0, y: -1, element: <RadiusLabel /> },
        ...PINS.map(({ source, x, y }, index) => ({
          id: `pin-${index}`,
          x,
          y,
          element: <PhotoPin source={source} size={circleRadius * 0.46} />,
        })),
      ]}
      style={[styles.map, { height: mapHeight }]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  map: { borderRadius: radius.xxl, borderWidth: 1, borderColor: colors.border },
}));
