import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import type { NearbyEntry } from '../../../api/discovery';
import { Fade } from '../../../components/Fade';
import { useAccount } from '../../../context/AccountContext';
import { runDetached } from '../../../lib/logError';
import { createThemedStyles, radius, spacing, useTheme } from '../../../theme';
import { useBackAction } from '../hooks/useBackAction';
import { useConcealment } from '../hooks/useConcealment';
import type { MemberList } from '../hooks/useMemberList';
import { useNearbyMembers } from '../hooks/useNearbyMembers';
import { useNearbyView, type NearbyView } from '../hooks/useNearbyView';
import { refreshMemberLists } from '../lib/discoveryCache';
import { getSheetHeights, SheetStop } from '../lib/sheetStops';
import { ConcealmentNotice } from './ConcealmentNotice';
import { DiscoveryBanner } from './DiscoveryBanner';
import { DiscoveryToolbar } from './DiscoveryToolbar';
import { NearbyMap, type MapActivity } from './NearbyMap';
import { NearbySheet } from './NearbySheet';
import { NearbyStatus } from './NearbyStatus';

const NO_ENTRIES: NearbyEntry[] = [];
/** Estimates for the first frame, before the layout is measured. */
const INITIAL_HEIGHTS = { toolbar: 62, peekContent: 160 };

/** The Map tab in proximity mode: the map between its toolbar and its sheet. */
export function LiveDiscovery() {
  const styles = useStyles();
  const { colors } = useTheme();
  const { queryClient } = useAccount();
  const size = useSafeAreaFrame();
  const safeArea = useSafeAreaInsets();
  const tabBarHeight = useBottomTabBarHeight();
  const list = useNearbyMembers();
  const view = useNearbyView(list);
  const concealment = useConcealment();

  const [toolbarHeight, setToolbarHeight] = useState(INITIAL_HEIGHTS.toolbar);
  const [peekHeight, setPeekHeight] = useState(INITIAL_HEIGHTS.peekContent);
  const [panelHeight, setPanelHeight] = useState(tabBarHeight + peekHeight);
  const [stop, setStop] = useState(SheetStop.Peek);

  const hasMembers = view.kind === 'members';
  const topHeight = safeArea.top + toolbarHeight;
  const heights = getSheetHeights(
    size.height,
    topHeight,
    tabBarHeight + peekHeight,
  );
  // At the full stop the map is covered, so it keeps the half stop's camera.
  const sheetInset = stop === SheetStop.Peek ? heights.peek : heights.half;
  const hasNotice =
    concealment !== null && (view.kind === 'empty' || !concealment.isConfirmed);

  function changeStop(nextStop: SheetStop): void {
    if (nextStop < stop) {
      // The pins come from the first pages, which a long list does not refetch.
      runDetached('Refreshing the map', refreshMemberLists(queryClient));
    }
    setStop(nextStop);
  }
  useBackAction(hasMembers && stop !== SheetStop.Peek, () =>
    changeStop(SheetStop.Peek),
  );

  return (
    <View style={styles.screen}>
      <NearbyMap
        size={size}
        insets={{
          top: topHeight,
          bottom: hasMembers ? sheetInset : panelHeight,
        }}
        entries={hasMembers ? view.entries : NO_ENTRIES}
        totalCount={hasMembers ? list.totalCount : 0}
        isConcealed={concealment?.isConfirmed ?? false}
        activity={getActivity(view, list)}
        onShowAll={() => changeStop(SheetStop.Full)}
      />
      <Fade
        color={colors.background}
        topOpacity={0.85}
        bottomOpacity={0}
        style={[styles.statusBarFade, { height: safeArea.top + spacing.xxxl }]}
      />
      <View
        onLayout={event => setToolbarHeight(event.nativeEvent.layout.height)}
        style={[styles.top, { top: safeArea.top }]}
      >
        <DiscoveryToolbar />
        <DiscoveryBanner
          list={hasMembers ? list : null}
          hasLostFix={hasMembers && view.hasLostFix}
        />
      </View>
      {hasMembers ? (
        <NearbySheet
          list={list}
          entries={view.entries}
          concealment={concealment}
          stop={stop}
          heights={heights}
          onStopChange={changeStop}
          onPeekLayout={setPeekHeight}
        />
      ) : (
        <View
          onLayout={event => setPanelHeight(event.nativeEvent.layout.height)}
          style={[styles.panel, { maxHeight: heights.full }]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[
              styles.panelContent,
              { paddingBottom: tabBarHeight + spacing.md },
            ]}
          >
            <NearbyStatus view={view} list={list} hasNotice={hasNotice} />
            {hasNotice && <ConcealmentNotice concealment={concealment} />}
          </ScrollView>
        </View>
      )}
    </View>
  );
}

function getActivity(view: NearbyView, list: MemberList): MapActivity {
  switch (view.kind) {
    case 'members':
      return list.outdatedMs === null ? 'live' : 'inactive';
    case 'loading':
    case 'empty':
      return 'searching';
    case 'noAccess':
    case 'noFix':
      return 'unlocated';
    default:
      return 'inactive';
  }
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.mapLand },
  statusBarFade: { top: 0 },
  top: {
    position: 'absolute',
    left: 0,
    right: 0,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    pointerEvents: 'box-none',
  },
  panel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: radius.xxl,
    borderTopRightRadius: radius.xxl,
    backgroundColor: colors.background,
    boxShadow: `0px -1px 0px ${colors.border}, 0px -8px 24px ${colors.shadow}`,
  },
  panelContent: {
    gap: spacing.md,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.lg,
  },
}));
