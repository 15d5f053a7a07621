import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatCount } from '../../../lib/text';
import { spacing, targetSize } from '../../../theme';
import type { MemberList } from '../hooks/useMemberList';
import { AgeCaption, ShuffleCaption } from './ListStatus';

interface NearbySheetHeaderProps {
  list: MemberList;
  isPeeking: boolean;
  onToggle(): void;
}

export function NearbySheetHeader({
  list,
  isPeeking,
  onToggle,
}: NearbySheetHeaderProps) {
  const { totalCount, outdatedMs } = list;
  const countText =
    outdatedMs === null
      ? formatCount(totalCount, 'person', 'people')
      : formatCount(totalCount, 'person was', 'people were');
  return (
    <View style={styles.header}>
      <View style={styles.headerTexts}>
        <Text
          role="heading"
          variant="title"
          color={outdatedMs === null ? 'text' : 'textSecondary'}
          maxFontSizeMultiplier={1.3}
        >
          {`${countText} nearby`}
        </Text>
        {outdatedMs === null ? (
          <ShuffleCaption />
        ) : (
          <AgeCaption ageMs={outdatedMs} />
        )}
      </View>
      <Touchable
        aria-expanded={!isPeeking}
        onPress={onToggle}
        style={styles.toggle}
      >
        <Text
          variant="footnote"
          weight="semibold"
          color="primaryText"
          maxFontSizeMultiplier={1.3}
        >
          {isPeeking ? 'See all' : 'See less'}
        </Text>
        <Icon
          icon={isPeeking ? ChevronUp : ChevronDown}
          size="sm"
          color="primaryText"
        />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  headerTexts: { flex: 1, gap: spacing.xxs },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: targetSize.sm,
  },
});
