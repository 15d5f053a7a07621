import { Image, StyleSheet } from 'react-native';

import streetsDark from '../assets/streets-dark.png';
import streetsLight from '../assets/streets-light.png';
import { useTheme } from '../theme';

const STREET_IMAGES = { dark: streetsDark, light: streetsLight };

/** An invented street plan for illustrations. Never shown as a real map. */
export function StreetBackdrop() {
  const { colorScheme } = useTheme();
  return (
    <Image
      source={STREET_IMAGES[colorScheme]}
      resizeMode="cover"
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: { position: 'absolute', width: '100%', height: '100%' },
});
