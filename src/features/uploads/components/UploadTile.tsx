import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { hasErrorCode } from '../../../api/ApiError';
import { getErrorMessage } from '../../../api/errorMessages';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useService } from '../../../context/AccountContext';
import type { LocalImage } from '../../../gateways';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { createUploadQueue, type UploadPurpose } from '../lib/uploadQueue';
import { ImageTile, type ImageTileProps } from './ImageTile';

interface UploadTileProps extends Omit<ImageTileProps, 'uri' | 'hasError'> {
  image: LocalImage;
  purpose: UploadPurpose;
}

/** Uploads `image`. `children` replace the progress once it is uploaded. */
export function UploadTile({
  image,
  purpose,
  children,
  ...tileProps
}: UploadTileProps) {
  const queue = useService(createUploadQueue);
  const state = useStore(queue.store, states => states[image.uri]);
  const { label, isCompact } = tileProps;

  useEffect(() => {
    if (state === undefined) {
      queue.startUpload(image, purpose);
    }
  }, [queue, image, purpose, state]);

  return (
    <ImageTile
      uri={image.uri}
      hasError={state?.status === 'failed'}
      {...tileProps}
    >
      {state?.status === 'uploaded' && children}
      {state?.status === 'uploading' && (
        <UploadIndicator {...{ label, isCompact }} fraction={state.fraction} />
      )}
      {state?.status === 'failed' && (
        <UploadFailure
          {...{ label, isCompact }}
          error={state.error}
          onRetry={() => queue.startUpload(image, purpose)}
        />
      )}
    </ImageTile>
  );
}

type StatusProps = Pick<ImageTileProps, 'label' | 'isCompact'>;

function UploadIndicator({
  label,
  isCompact,
  fraction,
}: StatusProps & { fraction: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.panel, styles.progressPanel]}>
      {!isCompact && (
        <View aria-hidden style={styles.progressLabels}>
          <Text variant="caption" weight="bold">
            Uploading…
          </Text>
          <Text variant="caption" weight="bold" color="primaryText">
            {`${Math.round(fraction * 100)}%`}
          </Text>
        </View>
      )}
      <ProgressBar label={`Uploading ${label}`} fraction={fraction} />
    </View>
  );
}

function UploadFailure({
  label,
  isCompact,
  error,
  onRetry,
}: StatusProps & { error: unknown; onRetry(): void }) {
  const styles = useStyles();
  const isRefused = hasErrorCode(error, 'image_too_large', 'image_unsupported');
  useAnnouncement(`Couldn’t upload ${label}. ${getErrorMessage(error)}`);

  if (isCompact && !isRefused) {
    return (
      <IconButton
        icon={RotateCw}
        label={`Retry ${label}`}
        onPress={onRetry}
        style={styles.compactRetry}
      />
    );
  }
  return (
    <View style={styles.panel}>
      <View style={styles.failureTitle}>
        {!isRefused && <Icon icon={CircleAlert} size="xs" color="dangerText" />}
        <Text
          variant="caption"
          weight="bold"
          color="dangerText"
          align="center"
          maxFontSizeMultiplier={1.3}
          style={styles.failureText}
        >
          {isRefused ? getErrorMessage(error) : 'Upload failed'}
        </Text>
      </View>
      {!isRefused && (
        <Button
          label="Retry"
          aria-label={`Retry ${label}`}
          icon={RotateCw}
          variant="secondary"
          size="sm"
          onPress={onRetry}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.background,
  },
  progressPanel: { paddingHorizontal: spacing.md },
  progressLabels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  failureTitle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  failureText: { flexShrink: 1 },
  compactRetry: { alignSelf: 'center' },
}));
