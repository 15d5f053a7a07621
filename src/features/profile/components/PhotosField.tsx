import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Check from 'lucide-react-native/icons/check';
import ImageIcon from 'lucide-react-native/icons/image';
import { View } from 'react-native';

import { FieldError } from '../../../components/FieldError';
import { Icon, type IconComponent } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import {
  applyOpacity,
  createThemedStyles,
  radius,
  spacing,
  targetSize,
} from '../../../theme';
import { AddImageTile } from '../../uploads/components/AddImageTile';
import { ImageTile } from '../../uploads/components/ImageTile';
import { UploadTile } from '../../uploads/components/UploadTile';
import { usePhotosField } from '../hooks/usePhotosField';
import { MAX_PHOTO_COUNT } from '../lib/profileRules';
import { isLocalImage } from '../lib/profileValues';

interface PhotosFieldProps {
  /** Draws every free position, instead of only the next one. */
  showsAllSlots?: boolean;
}

export function PhotosField({ showsAllSlots = false }: PhotosFieldProps) {
  const styles = useStyles();
  const { photos, error, addPhotos, removePhoto, movePhoto } = usePhotosField();

  const spareSlotCount = showsAllSlots
    ? MAX_PHOTO_COUNT - photos.length - 1
    : 0;

  const tiles = photos.map((photo, index) => {
    const label = `photo ${index + 1}`;
    const tileProps = {
      label,
      style: styles.tile,
      onRemove: () => removePhoto(index),
      children:
        index === 0 ? (
          <Tag icon={Check} label="Main photo" />
        ) : (
          <Touchable
            aria-label={`Move ${label}`}
            onPress={() => movePhoto(index)}
            style={styles.moveButton}
          >
            <Tag icon={ArrowLeftRight} label="Move" />
          </Touchable>
        ),
    };
    return isLocalImage(photo) ? (
      <View key={photo.uri} style={styles.cell}>
        <UploadTile image={photo} purpose="photo" {...tileProps} />
      </View>
    ) : (
      <View key={photo.id} style={styles.cell}>
        <ImageTile uri={photo.url} {...tileProps} />
      </View>
    );
  });

  return (
    <View style={styles.field}>
      <FieldError message={error} />
      <View style={styles.grid}>
        {tiles}
        {photos.length < MAX_PHOTO_COUNT && (
          <View style={styles.cell}>
            <AddImageTile
              label="Add photo"
              onPress={addPhotos}
              style={styles.tile}
            />
          </View>
        )}
        {Array.from({ length: spareSlotCount }, (_, index) => (
          <View key={index} aria-hidden style={styles.cell}>
            <Touchable
              onPress={addPhotos}
              style={[styles.tile, styles.spareSlot]}
            >
              <Icon icon={ImageIcon} size="lg" color="textSecondary" />
            </Touchable>
          </View>
        ))}
      </View>
    </View>
  );
}

function Tag({ icon, label }: { icon: IconComponent; label: string }) {
  const styles = useStyles();
  return (
    <View style={styles.tag}>
      <Icon icon={icon} size="xs" color="onFill" />
      <Text
        variant="caption"
        weight="bold"
        color="onFill"
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </View>
  );
}

const CELL_PADDING = spacing.md / 2;

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '50%', padding: CELL_PADDING },
  tile: { aspectRatio: 4 / 5 },
  spareSlot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.xl,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
  moveButton: {
    alignSelf: 'flex-start',
    justifyContent: 'flex-end',
    minHeight: targetSize.sm,
  },
  tag: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: CELL_PADDING,
    borderRadius: radius.pill,
    backgroundColor: applyOpacity(colors.scrim, 0.8),
  },
}));
