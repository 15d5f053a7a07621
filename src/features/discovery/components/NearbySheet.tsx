import BottomSheet, {
  BottomSheetFlatList,
  useBottomSheet,
  type BottomSheetFlatListMethods,
} from '@gorhom/bottom-sheet';
import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import type { NearbyEntry } from '../../../api/discovery';
import { SkeletonRows } from '../../../components/Skeleton';
import {
  applyOpacity,
  createThemedStyles,
  radius,
  spacing,
} from '../../../theme';
import type { Concealment } from '../hooks/useConcealment';
import { getListViewProps, type MemberList } from '../hooks/useMemberList';
import { SheetStop, type SheetHeights } from '../lib/sheetStops';
import { ConcealmentNotice } from './ConcealmentNotice';
import { NextPageFooter } from './ListStatus';
import { NearbyRow, NearbyStrip } from './NearbyRows';
import { NearbySheetHeader } from './NearbySheetHeader';

const HANDLE_HEIGHT = 20;
/** The part of the way to the half stop over which the rows replace the strip. */
const CROSSFADE_END_INDEX = 0.4;
/** On a shorter window the strip would take a third of the circle's height. */
const MIN_STRIP_WINDOW_HEIGHT = 640;

interface SheetContentProps {
  list: MemberList;
  entries: NearbyEntry[];
  concealment: Concealment | null;
  stop: SheetStop;
  onStopChange(stop: SheetStop): void;
  /** Reports the height that the peek stop needs above the tab bar. */
  onPeekLayout(height: number): void;
}

/** The nearby members: a strip of avatars at the peek stop, and else a list. */
export function NearbySheet({
  heights: { peek, half, full },
  ...contentProps
}: SheetContentProps & { heights: SheetHeights }) {
  const styles = useStyles();
  const { stop, onStopChange } = contentProps;
  const snapPoints = useMemo(() => [peek, half, full], [peek, half, full]);
  return (
    <BottomSheet
      // With the default, the sheet is one element that hides its content.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      index={stop}
      snapPoints={snapPoints}
      animateOnMount={false}
      enableDynamicSizing={false}
      // Lets the strip scroll sideways on Android.
      activeOffsetY={[-spacing.sm, spacing.sm]}
      onChange={index => onStopChange(Math.max(SheetStop.Peek, index))}
      backgroundStyle={styles.background}
      handleStyle={styles.handle}
      handleIndicatorStyle={styles.handleIndicator}
    >
      <SheetContent {...contentProps} />
    </BottomSheet>
  );
}

function SheetContent({
  list,
  entries,
  concealment,
  stop,
  onStopChange,
  onPeekLayout,
}: SheetContentProps) {
  const styles = useStyles();
  const tabBarHeight = useBottomTabBarHeight();
  const windowHeight = useWindowDimensions().height;
  const [summaryHeight, setSummaryHeight] = useState(0);
  const isPeeking = stop === SheetStop.Peek;
  const isOutdated = list.outdatedMs !== null;
  const hasStrip = !concealment && windowHeight >= MIN_STRIP_WINDOW_HEIGHT;

  const listRef = useRef<BottomSheetFlatListMethods>(null);
  useEffect(() => {
    // Lowering the sheet drops the later pages, so the old offset has no meaning.
    if (stop !== SheetStop.Full) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [stop]);

  const { animatedIndex } = useBottomSheet();
  const listOpacity = useDerivedValue(() =>
    clamp(animatedIndex.get() / CROSSFADE_END_INDEX, 0, 1),
  );
  const listStyle = useAnimatedStyle(() => ({ opacity: listOpacity.get() }));
  const stripStyle = useAnimatedStyle(() => ({
    opacity: 1 - listOpacity.get(),
  }));

  return (
    <>
      <View
        onLayout={({ nativeEvent: { layout } }) =>
          onPeekLayout(HANDLE_HEIGHT + layout.height)
        }
        style={styles.peekContent}
      >
        <View
          onLayout={event => setSummaryHeight(event.nativeEvent.layout.height)}
          style={styles.summary}
        >
          <NearbySheetHeader
            list={list}
            isPeeking={isPeeking}
            onToggle={() =>
              onStopChange(isPeeking ? SheetStop.Half : SheetStop.Peek)
            }
          />
          {concealment && <ConcealmentNotice concealment={concealment} />}
        </View>
        {hasStrip && (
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
          ref={listRef}
          data={entries}
          extraData={isOutdated}
          renderItem={({ item }: { item: NearbyEntry }) => (
            <NearbyRow entry={item} isOutdated={isOutdated} />
          )}
          ListFooterComponent={
            <NextPageFooter list={list}>
              <SkeletonRows rowCount={1} />
            </NextPageFooter>
          }
          {...getListViewProps(list)}
          contentContainerStyle={[
            styles.listContent,
            { paddingBottom: tabBarHeight + spacing.sm },
          ]}
        />
      </Animated.View>
    </>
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
  strip: { paddingBottom: spacing.md },
  list: { flex: 1 },
  listContent: { paddingHorizontal: spacing.lg },
  inert: { pointerEvents: 'none' },
}));
