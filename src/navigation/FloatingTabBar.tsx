import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import MapIcon from 'lucide-react-native/icons/map';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Shield from 'lucide-react-native/icons/shield';
import UserRound from 'lucide-react-native/icons/user-round';
import { useContext } from 'react';
import { View } from 'react-native';

import { CountBadge } from '../components/CountBadge';
import { Fade } from '../components/Fade';
import { Icon, type IconComponent } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useGateways } from '../context/RuntimeContext';
import { useUnreadCount } from '../features/chat/hooks/useUnreadCount';
import { ActiveShareStrip } from '../features/safety/components/ActiveShareStrip';
import { createThemedStyles, radius, spacing, useTheme } from '../theme';
import type { MainTabParamList } from './types';

type TabName = keyof MainTabParamList;

const TAB_ICONS: Record<TabName, IconComponent> = {
  Map: MapIcon,
  Chats: MessageCircle,
  Safety: Shield,
  Profile: UserRound,
};

/** Reports its height, the share strip included, to `useBottomTabBarHeight`. */
export function FloatingTabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { haptics } = useGateways();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const unreadCount = useUnreadCount();
  const bottomMargin = Math.max(insets.bottom, spacing.sm);
  const activeName = state.routeNames[state.index];

  function handlePress(name: string, key: string): void {
    haptics.trigger('selection');
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={styles.dock}
    >
      <Fade
        color={colors.background}
        topOpacity={0}
        bottomOpacity={1}
        style={[styles.fade, { bottom: bottomMargin }]}
      />
      <View style={[styles.bottomMask, { height: bottomMargin }]} />
      {activeName !== 'Safety' && (
        <ActiveShareStrip onPress={() => navigation.navigate('Safety')} />
      )}
      <View role="tablist" style={[styles.bar, { marginBottom: bottomMargin }]}>
        {state.routes.map(({ key, name }) => (
          <TabButton
            key={key}
            name={name as TabName}
            isActive={name === activeName}
            unreadCount={name === 'Chats' ? unreadCount : 0}
            onPress={() => handlePress(name, key)}
          />
        ))}
      </View>
    </View>
  );
}

interface TabButtonProps {
  name: TabName;
  isActive: boolean;
  unreadCount: number;
  onPress(): void;
}

function TabButton({ name, isActive, unreadCount, onPress }: TabButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={unreadCount > 0 ? `${name}, ${unreadCount} unread` : name}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.capsule, isActive && styles.activeCapsule]}>
        <Icon
          icon={TAB_ICONS[name]}
          color={isActive ? 'onFill' : 'textSecondary'}
        />
        {unreadCount > 0 && !isActive && (
          <View style={styles.badge}>
            <CountBadge count={unreadCount} />
          </View>
        )}
      </View>
      <Text
        variant="caption"
        weight={isActive ? 'bold' : 'medium'}
        color={isActive ? 'primaryText' : 'textSecondary'}
        maxFontSizeMultiplier={1.3}
      >
        {name}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  fade: { height: 68 },
  bottomMask: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.background,
  },
  bar: {
    flexDirection: 'row',
    minHeight: 68,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  capsule: {
    width: 52,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  activeCapsule: { backgroundColor: colors.primary },
  badge: { position: 'absolute', top: -spacing.xs, left: 30 },
}));
