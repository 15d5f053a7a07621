import { StyleSheet, View } from 'react-native';

import { TabScreen } from '../../components/TabScreen';
import { NotificationSettings } from '../../features/chat/components/NotificationSettings';
import { AccountSettings } from '../../features/settings/components/AccountSettings';
import { AppearanceSettings } from '../../features/settings/components/AppearanceSettings';
import { HelpSettings } from '../../features/settings/components/HelpSettings';
import { OwnProfileCard } from '../../features/settings/components/OwnProfileCard';
import { PrivacySettings } from '../../features/settings/components/PrivacySettings';
import { spacing } from '../../theme';

export function SettingsScreen() {
  return (
    <TabScreen title="Profile & Settings">
      <View style={styles.sections}>
        <OwnProfileCard />
        <PrivacySettings />
        <NotificationSettings />
        <AppearanceSettings />
        <HelpSettings />
        <AccountSettings />
      </View>
    </TabScreen>
  );
}

const styles = StyleSheet.create({ sections: { gap: spacing.lg } });
