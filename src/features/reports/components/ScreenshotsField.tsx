import { StyleSheet, View } from 'react-native';

import { Section } from '../../../components/Section';
import { useService } from '../../../context/AccountContext';
import type { LocalImage } from '../../../gateways';
import { runDetached } from '../../../lib/logError';
import { spacing } from '../../../theme';
import { AddImageTile } from '../../uploads/components/AddImageTile';
import { UploadTile } from '../../uploads/components/UploadTile';
import { usePickImages } from '../../uploads/hooks/usePickImages';
import { createUploadQueue } from '../../uploads/lib/uploadQueue';
import { MAX_SCREENSHOT_COUNT } from '../lib/reportRules';

interface ScreenshotsFieldProps {
  screenshots: LocalImage[];
  onChange(screenshots: LocalImage[]): void;
}

export function ScreenshotsField({
  screenshots,
  onChange,
}: ScreenshotsFieldProps) {
  const queue = useService(createUploadQueue);
  const pickImages = usePickImages();
  const remainingCount = MAX_SCREENSHOT_COUNT - screenshots.length;

  async function addScreenshots(): Promise<void> {
    const images = await pickImages(remainingCount);
    if (images.length > 0) {
      onChange([...screenshots, ...images]);
    }
  }

  function removeScreenshot(image: LocalImage): void {
    onChange(screenshots.filter(({ uri }) => uri !== image.uri));
    runDetached('Discarding a screenshot', queue.discard([image]));
  }

  return (
    <Section
      title="Screenshots"
      hint={`${screenshots.length} of ${MAX_SCREENSHOT_COUNT}`}
    >
      <View style={styles.tiles}>
        {screenshots.map((image, index) => (
          <UploadTile
            key={image.uri}
            image={image}
            purpose="screenshot"
            label={`screenshot ${index + 1}`}
            isCompact
            onRemove={() => removeScreenshot(image)}
            style={styles.tile}
          />
        ))}
        {remainingCount > 0 && (
          <AddImageTile
            label="Add screenshots"
            isCompact
            onPress={addScreenshots}
            style={styles.tile}
          />
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { width: 83, height: 104 },
});
