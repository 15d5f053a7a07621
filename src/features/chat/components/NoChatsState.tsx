import MapIcon from 'lucide-react-native/icons/map';
import { useWindowDimensions, View } from 'react-native';

import firstPortrait from '../../../assets/portrait-1.png';
import secondPortrait from '../../../assets/portrait-2.png';
import { EmptyState } from '../../../components/EmptyState';
import { MapIllustration } from '../../../components/MapIllustration';
import { PhotoPin } from '../../../components/MapMarkers';
import { Text } from '../../../components/Text';
import { createThemedStyles, radius, spacing } from '../../../theme';

const MAX_DIAMETER = 248;

export function NoChatsState({ onOpenMap }: { onOpenMap(): void }) {
  const styles = useStyles();
  const diameter = Math.min(MAX_DIAMETER, useWindowDimensions().height * 0.28);
  const greeting = (
    <View style={styles.greeting}>
      <Text weight="bold" color="onFill" allowFontScaling={false}>
        Hello!
      </Text>
    </View>
  );
  return (
    <EmptyState
      title="Say hello to someone on the map"
      message="Your chats and requests will show up here."
      illustration={
        <MapIllustration
          radiusPoints={diameter / 2}
          markers={[
            {
              id: 'sender',
              x: -0.58,
              y: -0.2,
              element: <PhotoPin source={firstPortrait} size={diameter / 4} />,
            },
            { id: 'greeting', x: 0.06, y: -0.56, element: greeting },
            {
              id: 'recipient',
              x: 0.54,
              y: 0.4,
              element: (
                <PhotoPin source={secondPortrait} size={diameter / 4.5} />
              ),
            },
          ]}
          style={[styles.map, { width: diameter, height: diameter }]}
        />
      }
      action={{ label: 'Open the map', icon: MapIcon, onPress: onOpenMap }}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  map: { borderRadius: radius.pill },
  greeting: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.xl,
    borderBottomLeftRadius: radius.sm,
    backgroundColor: colors.primary,
  },
}));
