import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useSessionState } from '../../context/RuntimeContext';
import { SignOutNotice } from '../../features/auth/components/SignOutNotice';
import { WelcomeIllustration } from '../../features/auth/components/WelcomeIllustration';
import { EmergencyCallLink } from '../../features/safety/components/EmergencyCallLink';
import { useIsShortScreen } from '../../lib/useIsShortScreen';
import type { AuthScreenProps } from '../../navigation/AuthNavigator';
import { createThemedStyles, spacing } from '../../theme';

export function WelcomeScreen({ navigation }: AuthScreenProps<'Welcome'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isShort = useIsShortScreen();
  const { signOutReason } = useSessionState();
  const titleVariant = isShort ? 'headline' : 'display';
  const buttonSize = isShort ? 'md' : 'lg';
  return (
    <ScrollView
      bounces={false}
      style={styles.screen}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
    >
      <WelcomeIllustration />
      <View style={[styles.body, isShort && styles.shortBody]}>
        <View style={styles.texts}>
          <Text role="heading" variant={titleVariant} align="center">
            {'Meet the people\n'}
            <Text variant={titleVariant} color="primaryText">
              right around you
            </Text>
          </Text>
          {signOutReason === null || signOutReason === 'requested' ? (
            <Text
              variant={isShort ? 'footnote' : 'body'}
              color="textSecondary"
              align="center"
            >
              {'See who’s within 300\u00a0m and say hello.\n'}
              Your exact spot stays private. 18+ only.
            </Text>
          ) : (
            <SignOutNotice reason={signOutReason} />
          )}
        </View>
        <View style={styles.actions}>
          <Button
            label="Create account"
            size={buttonSize}
            onPress={() =>
              navigation.navigate('Email', { purpose: 'register' })
            }
          />
          <Button
            label="Sign in"
            variant="secondary"
            size={buttonSize}
            onPress={() => navigation.navigate('SignIn')}
          />
          <EmergencyCallLink />
        </View>
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
  body: { gap: spacing.xl, paddingHorizontal: spacing.xl },
  shortBody: { gap: spacing.md },
  texts: { gap: spacing.sm },
  actions: { gap: spacing.sm },
}));
