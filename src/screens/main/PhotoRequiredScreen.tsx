import ImageOff from 'lucide-react-native/icons/image-off';
import ImagePlus from 'lucide-react-native/icons/image-plus';

import { EmptyState } from '../../components/EmptyState';
import { TabScreen } from '../../components/TabScreen';
import { useMainNavigation } from '../../navigation/useMainNavigation';

/** Replaces the Map and Chats tabs after a moderator removed the last photo. */
export function PhotoRequiredScreen({ route }: { route: { name: string } }) {
  const navigation = useMainNavigation();
  return (
    <TabScreen title={route.name}>
      <EmptyState
        icon={ImageOff}
        title="Your profile needs a photo"
        message="Our team removed your last one. Add another to use the map and your chats. The Security Center still works."
        action={{
          label: 'Add a photo',
          icon: ImagePlus,
          onPress: () => navigation.navigate('EditProfile'),
        }}
      />
    </TabScreen>
  );
}
