import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { ProgressBar } from '../../../components/ProgressBar';
import { useService } from '../../../context/AccountContext';
import type { LocalImage } from '../../../gateways';
import { PageIntro } from '../../settings/components/PageIntro';
import { ImageTile } from '../../uploads/components/ImageTile';
import { createUploadQueue } from '../../uploads/lib/uploadQueue';

interface SelfieReviewProps {
  selfie: LocalImage;
  onRemove(): void;
}

/** Unlike `UploadTile`, starts no upload: the selfie leaves the device on Send. */
export function SelfieReview({ selfie, onRemove }: SelfieReviewProps) {
  const queue = useService(createUploadQueue);
  const upload = useStore(queue.store, states => states[selfie.uri]);
  return (
    <PageIntro
      illustration={
        <ImageTile
          uri={selfie.uri}
          label="selfie"
          onRemove={onRemove}
          style={styles.tile}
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
  tile: { width: '66%', aspectRatio: 3 / 4 },
});
