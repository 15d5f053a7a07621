import { Image, View } from 'react-native';

import { createThemedStyles, getTint, radius } from '../theme';
import { Text } from './Text';

interface AvatarProps {
  /** Its first character shows until the photo loads, or without one. */
  name: string;
  uri?: string | null;
  size: number;
}

export function Avatar({ name, uri, size }: AvatarProps) {
  const styles = useStyles();
  const [initial = ''] = Array.from(name.trim());
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <Text
        variant={size < 44 ? 'body' : 'title'}
        weight="bold"
        color="primaryText"
        allowFontScaling={false}
      >
        {initial.toUpperCase()}
      </Text>
      {uri ? <Image source={{ uri }} style={styles.photo} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: getTint(colors.primaryText),
  },
  photo: { position: 'absolute', width: '100%', height: '100%' },
}));
