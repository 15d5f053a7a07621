import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Radio from 'lucide-react-native/icons/radio';
import Share2 from 'lucide-react-native/icons/share-2';
import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Footnote } from '../../../components/Footnote';
import { IconDisc } from '../../../components/IconDisc';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useService } from '../../../context/AccountContext';
import { useIsOnline } from '../../../context/deviceStatus';
import {
  useDateFormatters,
  useGateways,
  usePermissionStatus,
} from '../../../context/RuntimeContext';
import { runDetached } from '../../../lib/logError';
import { SECOND_MS } from '../../../lib/time';
import { useNow } from '../../../lib/useNow';
import { applyOpacity, spacing, useTheme } from '../../../theme';
import { useStopShare } from '../hooks/useStopShare';
import {
  describeDelivery,
  describeShareTitle,
  describeTextStatus,
} from '../lib/describeShare';
import { allowsLocation, createPositionTracker } from '../lib/PositionTracker';
import { getExpiryTime, type LocalShare } from '../lib/shares';
import { formatTimeLeft } from '../lib/shareText';
import { createShareTracker } from '../lib/ShareTracker';

export function ActiveShareCard({ share }: { share: LocalShare }) {
  const { colors } = useTheme();
  const { formatTime } = useDateFormatters();
  const { shareSheet } = useGateways();
  const tracker = useService(createShareTracker);
  const stopShare = useStopShare();
  const now = useNow(SECOND_MS);
  const isPanic = share.kind === 'panic';
  const color = isPanic ? 'dangerText' : 'success';
  const expiryTime = getExpiryTime(share);

  return (
    <Card
      style={[styles.card, { borderColor: applyOpacity(colors[color], 0.45) }]}
    >
      <View style={styles.header}>
        <IconDisc icon={isPanic ? Siren : Radio} color={color} />
        <View style={styles.fill}>
          <Text weight="bold" numberOfLines={2}>
            {describeShareTitle(share)}
          </Text>
          <Text variant="footnote" color="textSecondary">
            <Text variant="footnote" weight="bold" color={color}>
              {formatTimeLeft(expiryTime, now)} left
            </Text>
            {` · until\u00a0${formatTime(expiryTime).replace(' ', '\u00a0')}`}
          </Text>
        </View>
        <Button
          label="Stop"
          variant="secondary"
          size="sm"
          onPress={() => runDetached('Stopping a share', stopShare(share))}
        />
      </View>
      <ProgressBar
        label="Time left"
        fraction={(expiryTime - now) / (expiryTime - share.startedAt)}
        color={color}
      />
      <ShareStatus share={share} now={now} />
      <View style={styles.actions}>
        {share.textStatus !== 'composerUnavailable' && (
          <Button
            label="Open text"
            icon={MessageSquareText}
            variant="secondary"
            size="sm"
            style={styles.action}
            onPress={() => tracker.renewText(share)}
          />
        )}
        <Button
          label="Share link"
          icon={Share2}
          variant="secondary"
          size="sm"
          style={styles.action}
          onPress={() =>
            runDetached(
              'Opening the share sheet',
              shareSheet.shareText(tracker.buildText(share)),
            )
          }
        />
      </View>
    </Card>
  );
}

function ShareStatus({ share, now }: { share: LocalShare; now: number }) {
  const isOnline = useIsOnline();
  const isLocationAllowed = allowsLocation(usePermissionStatus('location'));
  const hasBackgroundFailed = useStore(
    useService(createPositionTracker).store,
    state => state.hasBackgroundFailed,
  );
  const delivery = describeDelivery(share, {
    now,
    isOnline,
    isLocationAllowed,
  });
  return (
    <View style={styles.status}>
      {delivery.isHealthy ? (
        <Footnote
          icon={CircleCheck}
          iconColor="success"
          text={delivery.message}
        />
      ) : (
        <Footnote
          icon={TriangleAlert}
          color="warning"
          text={delivery.message}
        />
      )}
      {hasBackgroundFailed && (
        <Footnote
          icon={TriangleAlert}
          color="warning"
          text="Keep Nearish open: your phone won’t let it update in the background."
        />
      )}
      <Footnote icon={Info} text={describeTextStatus(share)} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  status: { gap: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, paddingHorizontal: spacing.md },
});
