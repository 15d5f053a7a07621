import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Schemas } from '../api/types';

/** What a list already knows, so that the next screen opens at once. */
export type MemberPreview = Omit<Schemas['NearbyEntry'], 'bucket'>;

export interface ReportSubject {
  userId: string;
  displayName: string;
  thumbUrl?: string;
}

export type MainTabParamList = {
  Map: undefined;
  Chats: undefined;
  Safety: undefined;
  Profile: undefined;
};

export type MainStackParamList = {
  Tabs: NavigatorScreenParams<MainTabParamList> | undefined;

  /** `locationLabel` comes from the list that opened the profile. */
  MemberProfile: {
    userId: string;
    preview?: MemberPreview;
    locationLabel?: string;
  };
  CityFilter: undefined;
  DiscoveryFilters: undefined;
  Geofences: undefined;

  /** A thread is identified by the other member. */
  Chat: { userId: string; preview?: MemberPreview };
  ChatRequests: undefined;

  Panic: undefined;
  ShareLocation: undefined;
  TrustedContacts: undefined;
  ContactPicker: undefined;
  ManualContact:
    { name?: string; number?: string; countryCode?: string } | undefined;
  CountryPicker: undefined;

  Report: { subject?: ReportSubject } | undefined;
  ReportSubmitted: {
    caseId: string;
    subject?: ReportSubject;
    blockResult?: 'blocked' | 'failed';
  };
  ReportCases: undefined;

  ProfilePreview: undefined;
  EditProfile: undefined;
  Verification: undefined;
  BlockedUsers: undefined;
  CommunityRules: undefined;
  LocationPrivacy: undefined;
  About: undefined;
  DeleteAccount: undefined;
};

export type MainScreenProps<RouteName extends keyof MainStackParamList> =
  NativeStackScreenProps<MainStackParamList, RouteName>;
