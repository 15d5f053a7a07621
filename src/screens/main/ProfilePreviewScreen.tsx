import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';

import { Footnote } from '../../components/Footnote';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useMe } from '../../context/AccountContext';
import { ProfileDetails } from '../../features/profile/components/ProfileDetails';
import type { MainScreenProps } from '../../navigation/types';

export function ProfilePreviewScreen({
  navigation,
}: MainScreenProps<'ProfilePreview'>) {
  const me = useMe();
  return (
    <Screen
      header={<></>}
      isScrollable={false}
      footer={
        <Button
          label="Edit profile"
          icon={Pencil}
          onPress={() => navigation.navigate('EditProfile')}
        />
      }
    >
      <ProfileDetails
        profile={{ ...me, verified: me.verificationStatus === 'verified' }}
      >
        <Footnote
          icon={Eye}
          text="This is what other members see. It never shows your email, birth date or exact location."
        />
      </ProfileDetails>
    </Screen>
  );
}
