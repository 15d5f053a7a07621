import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import type { NearbyEntry } from '../../../api/discovery';
import { Icon } from '../../../components/Icon';
import { SkeletonRows } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatCount } from '../../../lib/text';
import {
  applyOpacity,
  createThemedStyles,
  radius,
  spacing,
  targetSize,
} from '../../../theme';
import type { Concealment } from '../hooks/useConcealment';
import type { MemberList } from '../hooks/useMemberList';
import { SheetStop, type SheetHeights } from '../lib/sheetStops';
import { ConcealmentNotice } from './ConcealmentNotice';
import { AgeCaption, NextPageFooter, ShuffleCaption } from './ListStatus';
import { NearbyRow, NearbyStrip } from './NearbyRows';

const HANDLE_HEIGHT = 16;
/** The part of the way to the half stop over which the rows replace the strip. */
const CROSSFADE_END_INDEX = 0.4;

interface NearbySheetProps {
  list: MemberList;
  entries: NearbyEntry[];
  concealment: Concealment | null;
  stop: SheetStop;
  heights: SheetHeights;
  onStopChange(stop: SheetStop): void;
  /** Reports the height that the peek stop's content needs. */
  onPeekLayout(height: number): void;
}

/** The nearby members: a strip of avatars at the peek stop, and else a list. */
export function NearbySheet({
  list,
  entries,
  concealment,
  stop,
  heights: { peek, half, full },
  onStopChange,
  onPeekLayout,
}: NearbySheetProps) {
  const styles = useStyles();
  const tabBarHeight = useBottomTabBarHeight();
  const [summaryHeight, setSummaryHeight] = useState(0);
  const snapPoints = useMemo(() => [peek, half, full], [peek, half, full]);
  const isPeeking = stop === SheetStop.Peek;
  const isOutdated = list.outdatedMs !== null;

  const animatedIndex = useSharedValue<number>(stop);
  const stripStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      animatedIndex.get(),
      [0, CROSSFADE_END_INDEX],
      [1, 0],
      'clamp',
    ),
  }));
  const listStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      animatedIndex.get(),
      [0, CROSSFADE_END_INDEX],
      [0, 1],
      'clamp',
    ),
  }));

  return (
    <BottomSheet
      // With the default, the sheet is one element that hides its content.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      index={stop}
      snapPoints={snapPoints}
      animatedIndex={animatedIndex}
      animateOnMount={false}
      enableDynamicSizing={false}
      // Lets the strip scroll sideways on Android.
      activeOffsetY={[-spacing.sm, spacing.sm]}
      onChange={index => onStopChange(Math.max(SheetStop.Peek, index))}
      backgroundStyle={styles.background}
      handleStyle={styles.handle}
      handleIndicatorStyle={styles.handleIndicator}
    >
      <View
        onLayout={({ nativeEvent: { layout } }) =>
          onPeekLayout(HANDLE_HEIGHT + layout.height + tabBarHeight)
        }
        style={styles.peekContent}
      >
        <View
          onLayout={event => setSummaryHeight(event.nativeEvent.layout.height)}
          style={styles.summary}
        >
          <SheetHeader
            list={list}
            isPeeking={isPeeking}
            onToggle={() =>
              onStopChange(isPeeking ? SheetStop.Half : SheetStop.Peek)
            }
          />
          {concealment && <ConcealmentNotice concealment={concealment} />}
        </View>
        {!concealment && (
          <Animated.View
            aria-hidden={!isPeeking}
            style={[styles.strip, !isPeeking && styles.inert, stripStyle]}
          >
            <NearbyStrip entries={entries} isOutdated={isOutdated} />
          </Animated.View>
        )}
      </View>
      <Animated.View
        aria-hidden={isPeeking}
        style={[
          styles.list,
          { marginTop: summaryHeight },
          isPeeking && styles.inert,
          listStyle,
        ]}
      >
        <BottomSheetFlatList
          data={entries}
          extraData={isOutdated}
          keyExtractor={(entry: NearbyEntry) => entry.userId}
          renderItem={({ item }: { item: NearbyEntry }) => (
            <NearbyRow entry={item} isOutdated={isOutdated} />
          )}
          ListFooterComponent={
            <NextPageFooter list={list}>
              <SkeletonRows rowCount={1} />
            </NextPageFooter>
          }
          onEndReached={list.loadNextPage}
          refreshing={list.isRefreshing}
          onRefresh={list.refresh}
          contentContainerStyle={[
            styles.listContent,
            { paddingBottom: tabBarHeight + spacing.sm },
          ]}
        />
      </Animated.View>
    </BottomSheet>
  );
}

interface SheetHeaderProps {
  list: MemberList;
  isPeeking: boolean;
  onToggle(): void;
}

function SheetHeader({ list, isPeeking, onToggle }: SheetHeaderProps) {
  const styles = useStyles();
  const { totalCount, outdatedMs } = list;
  const people =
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
          {`${people} nearby`}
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

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    borderRadius: radius.xxl,
    boxShadow: `0px -1px 0px ${colors.border}, 0px -8px 24px ${colors.shadow}`,
    backgroundColor: colors.background,
  },
  handle: { height: HANDLE_HEIGHT, paddingTop: spacing.sm, paddingBottom: 0 },
  handleIndicator: {
    width: 36,
    backgroundColor: applyOpacity(colors.textSecondary, 0.45),
  },
  peekContent: {
    position: 'absolute',
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
  summary: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  headerTexts: { flex: 1, gap: spacing.xxs },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: targetSize.sm,
  },
  strip: { paddingBottom: spacing.md },
  list: { flex: 1 },
  listContent: { paddingHorizontal: spacing.lg },
  inert: { pointerEvents: 'none' },
}));
