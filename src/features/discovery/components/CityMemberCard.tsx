import { memo } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { NearbyEntry } from '../../../api/discovery';
import { Fade } from '../../../components/Fade';
import { MemberName } from '../../../components/MemberName';
import { Skeleton, SkeletonShape } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles, radius, spacing, useTheme } from '../../../theme';
import { useOpenProfile } from '../hooks/useMemberNavigation';
import { describeEntry } from '../lib/labels';
import { OUTDATED_PHOTO_STYLE } from './outdatedStyle';

interface CityMemberCardProps {
  entry: NearbyEntry;
  locationLabel: string;
  isOutdated: boolean;
}

/** One cell of the two-column grid, with its half of the gutter. */
export const CityMemberCard = memo(function CityMemberCardView({
  entry,
  locationLabel,
  isOutdated,
}: CityMemberCardProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const openProfile = useOpenProfile(locationLabel);
  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={describeEntry(entry, locationLabel)}
        onPress={() => openProfile(entry)}
        style={styles.card}
      >
        <View
          style={[StyleSheet.absoluteFill, isOutdated && OUTDATED_PHOTO_STYLE]}
        >
          <Image source={{ uri: entry.thumbUrl }} style={styles.photo} />
        </View>
        <Fade
          color={colors.scrim}
          topOpacity={0}
          bottomOpacity={0.92}
          style={styles.scrim}
        />
        <View style={styles.texts}>
          <MemberName
            name={entry.displayName}
            age={entry.age}
            isVerified={entry.verified}
            color="onFill"
          />
          <Text variant="caption" color="onFill" numberOfLines={1}>
            {locationLabel}
          </Text>
        </View>
      </Touchable>
    </View>
  );
});

export function CityGridSkeleton({ cellCount }: { cellCount: number }) {
  const styles = useStyles();
  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({ length: cellCount }, (_, index) => (
        <View key={index} style={styles.cell}>
          <SkeletonShape
            height="auto"
            borderRadius={radius.xl}
            style={styles.skeletonCard}
          />
        </View>
      ))}
    </Skeleton>
  );
}

export const CELL_PADDING = spacing.md / 2;

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { width: '50%', padding: CELL_PADDING },
  card: {
    aspectRatio: 4 / 5,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radius.xl,
    backgroundColor: colors.surfaceRaised,
  },
  photo: { width: '100%', height: '100%' },
  scrim: { bottom: 0, height: '50%' },
  texts: { padding: spacing.md },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap' },
  skeletonCard: { aspectRatio: 4 / 5 },
}));
