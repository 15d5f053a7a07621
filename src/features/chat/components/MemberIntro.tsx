import { StyleSheet } from 'react-native';

import type { Participant } from '../../../api/conversations';
import type { MemberProfile } from '../../../api/discovery';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { MemberName } from '../../../components/MemberName';
import { Text } from '../../../components/Text';
import { useMe } from '../../../context/AccountContext';
import { spacing } from '../../../theme';
import { InterestChips } from '../../profile/components/InterestChips';

/** One row, so that the card fits above a request and its panel. */
const MAX_INTEREST_COUNT = 3;

interface MemberIntroProps {
  participant: Participant;
  profile: MemberProfile | null | undefined;
  onViewProfile(): void;
}

/** Introduces the other member at the start of a thread. */
export function MemberIntro({
  participant: { displayName, age, thumbUrl, verified },
  profile,
  onViewProfile,
}: MemberIntroProps) {
  const me = useMe();
  return (
    <Card style={styles.card}>
      <Avatar name={displayName} uri={thumbUrl} size={80} />
      <MemberName
        name={displayName}
        age={age}
        isVerified={verified}
        variant="title"
      />
      {profile?.bio ? (
        <Text
          variant="footnote"
          color="textSecondary"
          align="center"
          numberOfLines={2}
        >
          {profile.bio}
        </Text>
      ) : null}
      {profile && profile.interests.length > 0 && (
        <InterestChips
          interests={profile.interests}
          sharedWith={me.interests}
          maxCount={MAX_INTEREST_COUNT}
          isCentered
        />
      )}
      <Button
        label="View profile"
        variant="plain"
        size="sm"
        onPress={onViewProfile}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    paddingBottom: spacing.xs,
  },
});
