import { StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { ProgressBar } from '../../../components/ProgressBar';
import { useService } from '../../../context/AccountContext';
import type { LocalImage } from '../../../gateways';
import { PageIntro } from '../../settings/components/PageIntro';
import { ImageTile } from '../../uploads/components/ImageTile';
import { createUploadQueue } from '../../uploads/lib/uploadQueue';

const TILE_HEIGHT_FRACTION = 0.44;

interface SelfieReviewProps {
  selfie: LocalImage;
  onRemove(): void;
}

/** Unlike `UploadTile`, starts no upload: the selfie leaves the device on Send. */
export function SelfieReview({ selfie, onRemove }: SelfieReviewProps) {
  const queue = useService(createUploadQueue);
  const { height } = useWindowDimensions();
  const upload = useStore(queue.store, states => states[selfie.uri]);
  return (
    <PageIntro
      illustration={
        <ImageTile
          uri={selfie.uri}
          label="selfie"
          onRemove={onRemove}
          style={[styles.tile, { height: height * TILE_HEIGHT_FRACTION }]}
        >
          {upload?.status === 'uploading' && (
            <ProgressBar label="Uploading selfie" fraction={upload.fraction} />
          )}
        </ImageTile>
      }
      title="Is your face clear?"
      message="Only our team sees this selfie, and it’s deleted once it’s reviewed."
    />
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 3 / 4 },
});
