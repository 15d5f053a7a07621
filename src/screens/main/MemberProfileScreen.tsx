import CircleAlert from 'lucide-react-native/icons/circle-alert';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { StyleSheet } from 'react-native';

import type { MemberProfile } from '../../api/discovery';
import { getErrorMessage } from '../../api/errorMessages';
import { Banner } from '../../components/Banner';
import { EmptyState, ErrorState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton, SkeletonShape } from '../../components/Skeleton';
import { useMe } from '../../context/AccountContext';
import { ProfileActions } from '../../features/discovery/components/ProfileActions';
import { useMemberProfile } from '../../features/discovery/hooks/useMemberProfile';
import {
  ProfileDetails,
  type DisplayedProfile,
} from '../../features/profile/components/ProfileDetails';
import type { MainScreenProps, MemberPreview } from '../../navigation/types';
import { radius, spacing } from '../../theme';

export function MemberProfileScreen({
  navigation,
  route,
}: MainScreenProps<'MemberProfile'>) {
  const { userId, preview, locationLabel } = route.params;
  const { interests: ownInterests } = useMe();
  const { data, error, isFetchedAfterMount, refetch } =
    useMemberProfile(userId);
  const member = data ? buildPreview(data) : preview;

  // A cached null may predate an unblock or the member going visible again.
  if (data === null && isFetchedAfterMount) {
    return (
      <Screen header={<ScreenHeader />}>
        <EmptyState
          icon={UserRoundX}
          title="This profile isn’t available"
          message="They may have gone hidden or left Nearish."
          action={{
            label: 'Go back',
            variant: 'secondary',
            onPress: () => navigation.goBack(),
          }}
        />
      </Screen>
    );
  }
  if (!member) {
    return (
      <Screen header={<ScreenHeader />}>
        {error ? (
          <ErrorState
            title="Couldn’t load this profile"
            error={error}
            onRetry={refetch}
          />
        ) : (
          <Skeleton>
            <SkeletonShape height={360} borderRadius={radius.xl} />
          </Skeleton>
        )}
      </Screen>
    );
  }
  return (
    <Screen
      header={<></>}
      isScrollable={false}
      gutter={spacing.md}
      footer={<ProfileActions member={member} />}
    >
      <ProfileDetails
        profile={data ?? buildPartialProfile(member)}
        locationLabel={locationLabel}
        sharedWith={ownInterests}
      >
        {!data && error && (
          <Banner
            icon={CircleAlert}
            title="Couldn’t load the full profile"
            message={getErrorMessage(error)}
            action={{ label: 'Retry', onPress: () => refetch() }}
          />
        )}
        {!data && !error && <DetailsSkeleton />}
      </ProfileDetails>
    </Screen>
  );
}

function buildPreview(profile: MemberProfile): MemberPreview {
  const { userId, displayName, age, verified, photos } = profile;
  return { userId, displayName, age, verified, thumbUrl: photos[0].thumbUrl };
}

function buildPartialProfile(preview: MemberPreview): DisplayedProfile {
  const { thumbUrl } = preview;
  const photos = [{ url: thumbUrl, thumbUrl }];
  return { ...preview, photos, bio: '', interests: [] };
}

function DetailsSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonShape width={96} height={36} />
      <SkeletonShape width={112} height={36} />
      <SkeletonShape />
      <SkeletonShape width="70%" />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
