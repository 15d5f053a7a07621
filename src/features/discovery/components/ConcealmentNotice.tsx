import Eye from 'lucide-react-native/icons/eye';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, type ButtonProps } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { isolateDirection } from '../../../lib/text';
import { useMainNavigation } from '../../../navigation/useMainNavigation';
import { spacing } from '../../../theme';
import type { Concealment } from '../hooks/useConcealment';
import { useHiddenMode } from '../hooks/useHiddenMode';
import { useIsWideWindow } from '../hooks/useIsWideWindow';

/** From this scale, the lasting hidden notice would crowd out the map and the list. */
const LARGE_FONT_SCALE = 1.5;

/** Says why the member is on no one's map, with the action that changes it. */
export function ConcealmentNotice({
  concealment,
}: {
  concealment: Concealment;
}) {
  const navigation = useMainNavigation();
  const { isPending, setHidden } = useHiddenMode();
  const isWide = useIsWideWindow();
  const isTextLarge = useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
  const openGeofences = (): void => navigation.navigate('Geofences');

  switch (concealment.reason) {
    case 'hidden':
      return (
        <NoticeCard
          title="You’re hidden"
          message={
            isTextLarge
              ? undefined
              : 'You can browse, but you’re not on anyone’s map.'
          }
          action={{
            label: 'Go visible',
            icon: isWide ? Eye : undefined,
            isLoading: isPending,
            onPress: () => setHidden(false),
          }}
        />
      );
    case 'missingGeofences':
      return (
        <NoticeCard
          title={
            concealment.isConfirmed
              ? 'You’re hidden'
              : 'You may still be on the map'
          }
          message="Your private places aren’t on this phone yet."
          action={{ label: 'Review', onPress: openGeofences }}
        />
      );
    case 'geofence': {
      const name = isolateDirection(concealment.name);
      return (
        <NoticeCard
          title={`You’re near ${name}`}
          message={
            concealment.isConfirmed
              ? 'It’s a private place, so you’re not on anyone’s map.'
              : 'It’s private, but you may be on the map until we connect.'
          }
          action={{
            label: 'Manage',
            variant: 'secondary',
            onPress: openGeofences,
          }}
        />
      );
    }
  }
}

interface NoticeCardProps {
  title: string;
  message?: string;
  action: ButtonProps;
}

function NoticeCard({ title, message, action }: NoticeCardProps) {
  const isWide = useIsWideWindow();
  useAnnouncement(message ? `${title}. ${message}` : title);
  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <Text weight="bold" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        {message && (
          <Text
            variant={isWide ? 'footnote' : 'caption'}
            color="textSecondary"
            maxFontSizeMultiplier={1.5}
          >
            {message}
          </Text>
        )}
      </View>
      <Button size="sm" style={styles.action} {...action} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  action: { maxWidth: '50%' },
});
