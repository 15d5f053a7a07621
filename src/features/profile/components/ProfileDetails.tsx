import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Fade } from '../../../components/Fade';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { formatNameAndAge } from '../../../lib/text';
import { createThemedStyles, radius, spacing, useTheme } from '../../../theme';
import { findSharedInterests } from '../lib/interests';
import { InterestChips } from './InterestChips';
import { PhotoPager, type PagerPhoto } from './PhotoPager';

const PHOTO_ASPECT_RATIO = 4 / 5;
/** Leaves the interests in view on a short screen. */
const MAX_PHOTO_HEIGHT_FRACTION = 0.58;
const LONG_NAME_LENGTH = 14;

export interface DisplayedProfile {
  displayName: string;
  age: number | null;
  verified: boolean;
  photos: PagerPhoto[];
  bio: string;
  interests: string[];
}

interface ProfileDetailsProps {
  profile: DisplayedProfile;
  locationLabel?: string;
  /** The viewer's interests. */
  sharedWith?: string[];
  /** Shown below the bio. */
  children?: ReactNode;
}

/** The scrolling body of a profile screen, with its Back button. */
export function ProfileDetails({
  profile,
  locationLabel,
  sharedWith = [],
  children,
}: ProfileDetailsProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { bio, interests } = profile;
  const sharedCount = findSharedInterests(interests, sharedWith).length;
  return (
    <View style={[styles.container, { marginTop: insets.top }]}>
      <IconButton
        icon={ChevronLeft}
        label="Back"
        variant="overlay"
        onPress={() => navigation.goBack()}
        style={styles.backButton}
      />
      <ScrollView contentContainerStyle={styles.content}>
        <PhotoCard profile={profile} locationLabel={locationLabel} />
        <View style={styles.details}>
          {interests.length > 0 && (
            <Section
              title="Interests"
              hint={sharedCount > 0 ? `${sharedCount} in common` : undefined}
            >
              <InterestChips interests={interests} sharedWith={sharedWith} />
            </Section>
          )}
          {bio !== '' && <Text style={styles.bio}>{bio}</Text>}
          {children}
        </View>
      </ScrollView>
    </View>
  );
}

function PhotoCard({
  profile: { displayName, age, verified, photos },
  locationLabel,
}: Pick<ProfileDetailsProps, 'profile' | 'locationLabel'>) {
  const styles = useStyles();
  const { colors } = useTheme();
  const windowSize = useWindowDimensions();
  const height = Math.min(
    (windowSize.width - 2 * spacing.sm) / PHOTO_ASPECT_RATIO,
    windowSize.height * MAX_PHOTO_HEIGHT_FRACTION,
  );
  return (
    <View style={[styles.card, { minHeight: height }]}>
      <PhotoPager photos={photos} />
      <View style={styles.caption}>
        <Fade
          color={colors.scrim}
          topOpacity={0}
          bottomOpacity={0.92}
          style={styles.fade}
        />
        <Text
          role="heading"
          variant={
            displayName.length > LONG_NAME_LENGTH ? 'headline' : 'display'
          }
          color="onFill"
          align="left"
        >
          {age === null ? displayName : formatNameAndAge(displayName, age)}
        </Text>
        <View style={styles.facts}>
          {verified && (
            <View style={[styles.fact, styles.verified]}>
              <Icon icon={BadgeCheck} size="xs" color="onFill" />
              <Text variant="caption" weight="bold" color="onFill">
                Verified
              </Text>
            </View>
          )}
          {locationLabel !== undefined && (
            <View style={styles.fact}>
              <Icon icon={CircleDot} size="sm" color="onFill" />
              <Text variant="footnote" weight="semibold" color="onFill">
                {locationLabel}
              </Text>
            </View>
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1 },
  backButton: {
    position: 'absolute',
    zIndex: 1,
    top: spacing.lg,
    left: spacing.sm + spacing.md,
  },
  content: { gap: spacing.lg, padding: spacing.sm, paddingTop: spacing.xs },
  card: {
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radius.xl,
    backgroundColor: colors.surfaceRaised,
  },
  caption: { pointerEvents: 'none', gap: spacing.sm, padding: spacing.lg },
  fade: { top: -2 * spacing.xxxl, bottom: 0 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  fact: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
  },
  verified: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  details: {
    gap: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
  bio: { paddingHorizontal: spacing.xs },
}));
