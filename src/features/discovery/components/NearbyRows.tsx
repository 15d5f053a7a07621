import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { NearbyEntry } from '../../../api/discovery';
import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/IconButton';
import { MemberName } from '../../../components/MemberName';
import { Skeleton, SkeletonShape } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { spacing } from '../../../theme';
import { useOpenChat, useOpenProfile } from '../hooks/useMemberNavigation';
import { describeEntry, getNearbyLabel } from '../lib/labels';
import { MAX_PIN_COUNT } from '../lib/pinLayout';
import { OUTDATED_PHOTO_STYLE } from './outdatedStyle';

const STRIP_AVATAR_SIZE = 56;

interface NearbyRowProps {
  entry: NearbyEntry;
  isOutdated: boolean;
}

export const NearbyRow = memo(function NearbyRowView({
  entry,
  isOutdated,
}: NearbyRowProps) {
  const locationLabel = getNearbyLabel(isOutdated);
  const openProfile = useOpenProfile(locationLabel);
  const openChat = useOpenChat();
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={describeEntry(entry, locationLabel)}
        onPress={() => openProfile(entry)}
        style={styles.rowProfile}
      >
        <View style={isOutdated && OUTDATED_PHOTO_STYLE}>
          <Avatar name={entry.displayName} uri={entry.thumbUrl} size={48} />
        </View>
        <View style={styles.rowTexts}>
          <MemberName
            name={entry.displayName}
            age={entry.age}
            isVerified={entry.verified}
            color={isOutdated ? 'textSecondary' : 'text'}
          />
          <Text variant="footnote" color="textSecondary">
            {locationLabel}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={MessageCircle}
        label={`Message ${entry.displayName}`}
        variant="raised"
        onPress={() => openChat(entry)}
      />
    </View>
  );
});

interface NearbyStripProps {
  entries: NearbyEntry[];
  isOutdated: boolean;
}

/** The first members as a row of avatars. */
export function NearbyStrip({ entries, isOutdated }: NearbyStripProps) {
  const locationLabel = getNearbyLabel(isOutdated);
  const openProfile = useOpenProfile(locationLabel);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
    >
      {entries.slice(0, MAX_PIN_COUNT).map(entry => (
        <Touchable
          key={entry.userId}
          aria-label={describeEntry(entry, locationLabel)}
          onPress={() => openProfile(entry)}
          style={styles.stripItem}
        >
          <View style={isOutdated && OUTDATED_PHOTO_STYLE}>
            <Avatar
              name={entry.displayName}
              uri={entry.thumbUrl}
              size={STRIP_AVATAR_SIZE}
            />
          </View>
          <Text
            variant="caption"
            weight="semibold"
            color={isOutdated ? 'textSecondary' : 'text'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.stripName}
          >
            {entry.displayName}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

export function NearbyStripSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({ length: 6 }, (_, index) => (
        <View key={index} style={styles.stripItem}>
          <SkeletonShape width={STRIP_AVATAR_SIZE} height={STRIP_AVATAR_SIZE} />
          <SkeletonShape width={36} style={styles.skeletonName} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rowProfile: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
  },
  rowTexts: { flex: 1 },
  strip: { gap: spacing.sm, paddingHorizontal: spacing.md + spacing.xxs },
  stripItem: { width: 60, alignItems: 'center', gap: spacing.xs },
  stripName: { maxWidth: '100%' },
  skeleton: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginRight: -spacing.lg,
    overflow: 'hidden',
  },
  skeletonName: { marginVertical: spacing.xxs },
});
