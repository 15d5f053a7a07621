import { View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { IconDisc } from '../../../components/IconDisc';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useMe } from '../../../context/AccountContext';
import { createThemedStyles, radius, spacing, useTheme } from '../../../theme';
import { PageIntro } from '../../settings/components/PageIntro';
import { TopicList } from '../../settings/components/TopicList';
import { VERIFICATION_TEXTS } from '../lib/verificationTexts';

export function VerificationOverview() {
  const styles = useStyles();
  const { colors } = useTheme();
  const { displayName, photos, verificationStatus } = useMe();
  const { icon, color, intro, topics } = VERIFICATION_TEXTS[verificationStatus];
  useAnnouncement(intro.title);

  const portrait = (
    <View style={[styles.ring, { borderColor: colors[color] }]}>
      <Avatar name={displayName} uri={photos[0]?.thumbUrl} size={112} />
      <View style={styles.badge}>
        <IconDisc icon={icon} color={color} />
      </View>
    </View>
  );
  return (
    <>
      <PageIntro illustration={portrait} {...intro} />
      <TopicList topics={topics} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ring: { padding: spacing.xs, borderRadius: radius.pill, borderWidth: 2 },
  badge: {
    position: 'absolute',
    right: -spacing.sm,
    bottom: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.background,
  },
}));
