import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { createThemedStyles, radius, spacing } from '../../../theme';

interface DockPanelProps {
  title: string;
  message: string;
  /** Shown side by side, below `children`. */
  buttons: ButtonProps[];
  children?: ReactNode;
}

/** A card that replaces the composer. */
export function DockPanel({
  title,
  message,
  buttons,
  children,
}: DockPanelProps) {
  const styles = useStyles();
  return (
    <Card style={styles.panel}>
      <View style={styles.texts}>
        <Text
          role="heading"
          weight="bold"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Text>
        <Text
          variant="footnote"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={1.3}
        >
          {message}
        </Text>
      </View>
      {children}
      <View style={styles.buttons}>
        {buttons.map(button => (
          <Button
            key={button.label}
            size="md"
            style={styles.button}
            {...button}
          />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ floatingShadow }) => ({
  panel: {
    gap: spacing.sm,
    borderRadius: radius.xxl,
    boxShadow: floatingShadow,
  },
  texts: { gap: spacing.xxs, marginBottom: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
}));
