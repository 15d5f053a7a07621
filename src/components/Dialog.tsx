import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Button, type ButtonVariant } from './Button';
import type { IconComponent } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

export interface DialogOption<T> {
  value: T;
  label: string;
  icon?: IconComponent;
  variant?: ButtonVariant;
}

export interface DialogRequest<T> {
  title: string;
  message?: string;
  icon?: IconComponent;
  isDestructive?: boolean;
  options: DialogOption<T>[];
  /** Defaults to "Cancel"; null removes the button. */
  cancelLabel?: string | null;
}

interface DialogProps<T> extends DialogRequest<T> {
  onAnswer(value: T | null): void;
}

/** The content of a confirmation or menu inside a `Sheet`. */
export function Dialog<T>({
  title,
  message,
  icon,
  isDestructive = false,
  options,
  cancelLabel = 'Cancel',
  onAnswer,
}: DialogProps<T>) {
  return (
    <>
      <View style={styles.heading}>
        {icon && (
          <IconDisc
            icon={icon}
            size="lg"
            color={isDestructive ? 'dangerText' : 'primaryText'}
          />
        )}
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </View>
      <View style={styles.buttons}>
        {options.map(({ value, variant = 'secondary', ...buttonProps }) => (
          <Button
            key={buttonProps.label}
            variant={variant}
            onPress={() => onAnswer(value)}
            {...buttonProps}
          />
        ))}
        {cancelLabel !== null && (
          <Button
            label={cancelLabel}
            variant="plain"
            size="md"
            onPress={() => onAnswer(null)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.md },
  buttons: { gap: spacing.sm },
});
