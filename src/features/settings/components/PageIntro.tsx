import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';

interface PageIntroProps {
  illustration: ReactNode;
  title: string;
  message: string;
}

/** The centred picture and heading that open a page. */
export function PageIntro({ illustration, title, message }: PageIntroProps) {
  return (
    <View style={styles.intro}>
      {illustration}
      <View style={styles.texts}>
        <Text role="heading" variant="headline" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.sm },
  texts: { gap: spacing.sm, maxWidth: 330 },
});
