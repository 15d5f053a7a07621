import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { NearbyEntry } from '../../../api/discovery';
import { IconButton } from '../../../components/IconButton';
import { IconDisc } from '../../../components/IconDisc';
import { OwnPositionDot, RadiusLabel } from '../../../components/MapMarkers';
import { PlainMapCanvas } from '../../../components/PlainMapCanvas';
import { useService } from '../../../context/AccountContext';
import { useGateways } from '../../../context/RuntimeContext';
import type { MapCanvasProps, MapMarker } from '../../../gateways';
import { subscribeToResume } from '../../../session/resume';
import { applyOpacity, spacing, useTheme } from '../../../theme';
import { useOpenProfile } from '../hooks/useMemberNavigation';
import { usePresence } from '../hooks/usePresence';
import { getNearbyLabel } from '../lib/labels';
import { createPinSlots, layOutPins } from '../lib/pinLayout';
import { HiddenPositionMarker, MemberPin, OverflowPin } from './MapPins';
import { SearchPulse } from './SearchPulse';

const RADIUS_METERS = 300;
/** Clears the labels on the rim. */
const RIM_MARGIN = 20;
const MIN_RADIUS_POINTS = 44;
const MAX_RADIUS_POINTS = 200;

export type MapActivity = 'live' | 'searching' | 'inactive' | 'unlocated';

interface NearbyMapProps {
  size: { width: number; height: number };
  insets: MapCanvasProps['insets'];
  entries: NearbyEntry[];
  totalCount: number;
  /** Whether other members cannot see this member. */
  isConcealed: boolean;
  activity: MapActivity;
  onShowAll(): void;
}

/** The 300 m circle, the own position and the shuffled pins. */
export function NearbyMap({
  size,
  insets,
  entries,
  totalCount,
  isConcealed,
  activity,
  onShowAll,
}: NearbyMapProps) {
  const { colors, colorScheme } = useTheme();
  const gateways = useGateways();
  const { MapCanvas } = gateways;
  const position = usePresence(state => state.position);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const [isFollowing, setIsFollowing] = useState(true);
  useEffect(
    () => subscribeToResume(gateways, () => setHasLoadFailed(false)),
    [gateways],
  );

  const isInactive = activity === 'inactive' || activity === 'unlocated';
  const freeHeight = size.height - insets.top - insets.bottom;
  const radiusPoints = Math.max(
    MIN_RADIUS_POINTS,
    Math.min(
      MAX_RADIUS_POINTS,
      size.width / 2 - spacing.lg,
      freeHeight / 2 - RIM_MARGIN,
    ),
  );
  const pins = usePinMarkers(entries, radiusPoints, isInactive);
  const overflowCount = totalCount - pins.length;

  const markers: MapMarker[] = [];
  function addMarker(id: string, y: number, element: MapMarker['element']) {
    markers.push({ id, x: 0, y, element });
  }
  if (activity === 'searching' && isFollowing) {
    addMarker('pulse', 0, <SearchPulse radiusPoints={radiusPoints} />);
  }
  addMarker(
    'own',
    0,
    <CenterMarker activity={activity} isConcealed={isConcealed} />,
  );
  addMarker('radius', -1, <RadiusLabel isMuted={isInactive} />);
  if (overflowCount > 0) {
    addMarker(
      'overflow',
      1,
      <OverflowPin count={overflowCount} onPress={onShowAll} />,
    );
  }

  const canvasProps = {
    radiusPoints,
    insets,
    markers: [...markers, ...pins],
    circleStyle: {
      strokeColor: isInactive ? colors.textSecondary : colors.primaryText,
      isDashed: isConcealed,
      fillColor: applyOpacity(colors.primary, isInactive ? 0 : 0.08),
      outsideColor: colors.mapOutside,
    },
  };

  if (!MapCanvas || !position || hasLoadFailed) {
    return <PlainMapCanvas {...canvasProps} />;
  }
  return (
    <>
      <MapCanvas
        {...canvasProps}
        center={position}
        radiusMeters={RADIUS_METERS}
        colorScheme={colorScheme}
        isFollowing={isFollowing}
        onGesture={() => setIsFollowing(false)}
        onLoadError={() => setHasLoadFailed(true)}
      />
      {!isFollowing && (
        <IconButton
          icon={LocateFixed}
          label="Centre the map on me"
          onPress={() => setIsFollowing(true)}
          style={[styles.recenter, { bottom: insets.bottom + spacing.md }]}
        />
      )}
    </>
  );
}

function CenterMarker({
  activity,
  isConcealed,
}: Pick<NearbyMapProps, 'activity' | 'isConcealed'>) {
  if (activity === 'unlocated') {
    return <IconDisc icon={LocateOff} size="lg" />;
  }
  return (
    <View accessible role="img" aria-label="Your position">
      {isConcealed ? (
        <HiddenPositionMarker />
      ) : (
        <OwnPositionDot isMuted={activity === 'inactive'} />
      )}
    </View>
  );
}

function usePinMarkers(
  entries: NearbyEntry[],
  radiusPoints: number,
  isOutdated: boolean,
): MapMarker[] {
  const pinSlots = useService(createPinSlots);
  const openProfile = useOpenProfile(getNearbyLabel(isOutdated));
  return useMemo(() => {
    // A list is empty while new filters load, which must not free the slots.
    if (entries.length === 0) {
      return [];
    }
    const slots = pinSlots.assign(entries.map(entry => entry.userId));
    const { pinSize, offsets } = layOutPins(slots, radiusPoints);
    return entries.flatMap(entry => {
      const offset = offsets.get(entry.userId);
      if (!offset) {
        return [];
      }
      const element = (
        <MemberPin
          entry={entry}
          size={pinSize}
          isOutdated={isOutdated}
          onPress={openProfile}
        />
      );
      return { id: entry.userId, ...offset, element };
    });
  }, [entries, radiusPoints, isOutdated, pinSlots, openProfile]);
}

const styles = StyleSheet.create({
  recenter: { position: 'absolute', right: spacing.lg },
});
