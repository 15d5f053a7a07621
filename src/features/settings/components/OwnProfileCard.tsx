import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { MemberName } from '../../../components/MemberName';
import { Touchable } from '../../../components/Touchable';
import { useMe } from '../../../context/AccountContext';
import { useMainNavigation } from '../../../navigation/useMainNavigation';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { VerificationRow } from '../../verification/components/VerificationRow';

const MAX_HEADLINE_NAME_LENGTH = 8;

export function OwnProfileCard() {
  const styles = useStyles();
  const navigation = useMainNavigation();
  const { displayName, age, photos, verificationStatus } = useMe();
  return (
    <Card style={styles.card}>
      <View style={styles.profile}>
        <Touchable
          aria-label="Preview profile"
          onPress={() => navigation.navigate('ProfilePreview')}
        >
          <Avatar name={displayName} uri={photos[0]?.thumbUrl} size={88} />
          <View style={styles.previewBadge}>
            <Icon icon={Eye} size="sm" color="onFill" />
          </View>
        </Touchable>
        <View style={styles.details}>
          <MemberName
            name={displayName}
            age={age ?? undefined}
            isVerified={verificationStatus === 'verified'}
            variant={
              displayName.length > MAX_HEADLINE_NAME_LENGTH
                ? 'title'
                : 'headline'
            }
          />
          <Button
            label="Edit profile"
            icon={Pencil}
            variant="secondary"
            size="sm"
            onPress={() => navigation.navigate('EditProfile')}
          />
        </View>
      </View>
      <VerificationRow
        status={verificationStatus}
        onPress={() => navigation.navigate('Verification')}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.sm, paddingBottom: spacing.sm },
  profile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  previewBadge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    padding: spacing.xs + spacing.xxs,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
  details: { flex: 1, alignItems: 'flex-start', gap: spacing.sm },
}));
