import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useMe } from '../context/AccountContext';
import { useChatServices } from '../features/chat/hooks/useChatServices';
import { useDiscoveryServices } from '../features/discovery/hooks/useDiscoveryServices';
import { ModerationNotice } from '../features/reports/components/ModerationNotice';
import { useSafetyServices } from '../features/safety/hooks/useSafetyServices';
import { useNotificationNavigation } from '../notifications/useNotificationNavigation';
import { AboutScreen } from '../screens/main/AboutScreen';
import { BlockedUsersScreen } from '../screens/main/BlockedUsersScreen';
import { ChatRequestsScreen } from '../screens/main/ChatRequestsScreen';
import { ChatScreen } from '../screens/main/ChatScreen';
import { CityFilterScreen } from '../screens/main/CityFilterScreen';
import { CommunityRulesScreen } from '../screens/main/CommunityRulesScreen';
import { ContactPickerScreen } from '../screens/main/ContactPickerScreen';
import { CountryPickerScreen } from '../screens/main/CountryPickerScreen';
import { DeleteAccountScreen } from '../screens/main/DeleteAccountScreen';
import { DiscoveryFiltersScreen } from '../screens/main/DiscoveryFiltersScreen';
import { EditProfileScreen } from '../screens/main/EditProfileScreen';
import { GeofencesScreen } from '../screens/main/GeofencesScreen';
import { LocationPrivacyScreen } from '../screens/main/LocationPrivacyScreen';
import { ManualContactScreen } from '../screens/main/ManualContactScreen';
import { MemberProfileScreen } from '../screens/main/MemberProfileScreen';
import { PanicScreen } from '../screens/main/PanicScreen';
import { ProfilePreviewScreen } from '../screens/main/ProfilePreviewScreen';
import { ReportScreen } from '../screens/main/ReportScreen';
import { ReportCasesScreen } from '../screens/main/ReportCasesScreen';
import { ReportSubmittedScreen } from '../screens/main/ReportSubmittedScreen';
import { ShareLocationScreen } from '../screens/main/ShareLocationScreen';
import { TrustedContactsScreen } from '../screens/main/TrustedContactsScreen';
import { VerificationScreen } from '../screens/main/VerificationScreen';
import { TabNavigator } from './TabNavigator';
import type { MainStackParamList } from './types';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<MainStackParamList>();

/** The server refuses chat and discovery to a profile without a photo. */
function ProfileServices() {
  useChatServices();
  useDiscoveryServices();
  return null;
}

export function MainNavigator() {
  const { hasProfile } = useMe();
  useSafetyServices();
  useNotificationNavigation();
  return (
    <>
      <Stack.Navigator screenOptions={useStackOptions()}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="MemberProfile" component={MemberProfileScreen} />
        <Stack.Screen name="CityFilter" component={CityFilterScreen} />
        <Stack.Screen
          name="DiscoveryFilters"
          component={DiscoveryFiltersScreen}
        />
        <Stack.Screen name="Geofences" component={GeofencesScreen} />
        <Stack.Screen name="Chat" component={ChatScreen} />
        <Stack.Screen name="ChatRequests" component={ChatRequestsScreen} />
        <Stack.Screen
          name="Panic"
          component={PanicScreen}
          options={{ animation: 'none', gestureEnabled: false }}
        />
        <Stack.Screen name="ShareLocation" component={ShareLocationScreen} />
        <Stack.Screen
          name="TrustedContacts"
          component={TrustedContactsScreen}
        />
        <Stack.Screen name="ContactPicker" component={ContactPickerScreen} />
        <Stack.Screen name="ManualContact" component={ManualContactScreen} />
        <Stack.Screen name="CountryPicker" component={CountryPickerScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen
          name="ReportSubmitted"
          component={ReportSubmittedScreen}
        />
        <Stack.Screen name="ReportCases" component={ReportCasesScreen} />
        <Stack.Screen name="ProfilePreview" component={ProfilePreviewScreen} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="Verification" component={VerificationScreen} />
        <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
        <Stack.Screen name="CommunityRules" component={CommunityRulesScreen} />
        <Stack.Screen
          name="LocationPrivacy"
          component={LocationPrivacyScreen}
        />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </Stack.Navigator>
      {hasProfile && <ProfileServices />}
      <ModerationNotice />
    </>
  );
}
