import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Icon, type IconComponent } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { MemberPreview } from '../../../navigation/types';
import { useMainNavigation } from '../../../navigation/useMainNavigation';
import {
  createThemedStyles,
  radius,
  spacing,
  targetSize,
} from '../../../theme';
import { useConfirmBlock } from '../../blocking/hooks/useConfirmBlock';

/** Profile View's bar: Report, Block and Message. */
export function ProfileActions({ member }: { member: MemberPreview }) {
  const styles = useStyles();
  const navigation = useMainNavigation();
  const confirmBlock = useConfirmBlock();
  const { userId, displayName, thumbUrl } = member;

  function openChat(): void {
    // From a chat's header, this returns to the thread instead of stacking it.
    navigation.navigate('Chat', { userId, preview: member }, { pop: true });
  }

  function openReport(): void {
    navigation.navigate('Report', {
      subject: { userId, displayName, thumbUrl },
    });
  }

  async function blockMember(): Promise<void> {
    if (await confirmBlock(member)) {
      navigation.popToTop();
    }
  }

  return (
    <View style={styles.bar}>
      <SafetyAction icon={Flag} label="Report" onPress={openReport} />
      <SafetyAction icon={Ban} label="Block" onPress={blockMember} />
      <Button
        label="Message"
        icon={MessageCircle}
        onPress={openChat}
        style={styles.message}
      />
    </View>
  );
}

interface SafetyActionProps {
  icon: IconComponent;
  label: string;
  onPress(): void;
}

function SafetyAction({ icon, label, onPress }: SafetyActionProps) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.action}>
      <Icon icon={icon} color="textSecondary" />
      <Text
        variant="caption"
        weight="medium"
        color="textSecondary"
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs + spacing.xxs,
    paddingLeft: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  action: {
    minWidth: targetSize.lg,
    minHeight: targetSize.lg,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  message: { flex: 1, marginLeft: spacing.md },
}));
