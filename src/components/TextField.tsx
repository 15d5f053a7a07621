import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { countCharacters } from '../lib/text';
import {
  createThemedStyles,
  maxFontScale,
  radius,
  spacing,
  targetSize,
  typography,
  useTheme,
} from '../theme';
import { FieldError } from './FieldError';
import { Icon, type IconComponent } from './Icon';
import { SectionHeading } from './Section';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** Leaves the label to screen readers. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string | null;
  /** Shows a counter. Longer input is kept, so that a paste loses nothing. */
  maxCharacters?: number;
  icon?: IconComponent;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  maxCharacters,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && <SectionHeading title={label} hint={hint} />}
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          error ? styles.invalid : null,
        ]}
      >
        <View style={styles.inputRow}>
          {icon && (
            <View style={styles.icon}>
              <Icon icon={icon} color="textSecondary" />
            </View>
          )}
          <TextInput
            aria-label={label}
            keyboardAppearance={colorScheme}
            maxFontSizeMultiplier={maxFontScale.body}
            placeholderTextColor={colors.textSecondary}
            selectionColor={colors.primaryText}
            style={[
              styles.input,
              inputProps.multiline && styles.multiline,
              style,
            ]}
            onFocus={event => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={event => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            {...inputProps}
          />
          {trailing}
        </View>
        {maxCharacters !== undefined && (
          <CharacterCounter
            text={inputProps.value ?? ''}
            maxCharacters={maxCharacters}
          />
        )}
      </View>
      <FieldError message={error} />
    </View>
  );
}

interface CharacterCounterProps {
  text: string;
  maxCharacters: number;
}

function CharacterCounter({ text, maxCharacters }: CharacterCounterProps) {
  const styles = useStyles();
  const count = countCharacters(text);
  return (
    <Text
      variant="caption"
      align="right"
      color={count > maxCharacters ? 'dangerText' : 'textSecondary'}
      style={styles.counter}
    >
      {`${count.toLocaleString('en')} / ${maxCharacters.toLocaleString('en')}`}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  frame: {
    borderRadius: radius.lg,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primaryText },
  invalid: { borderColor: colors.dangerText },
  inputRow: { flexDirection: 'row', alignItems: 'center' },
  icon: { paddingLeft: spacing.lg, marginRight: -spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: targetSize.lg - 3,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multiline: {
    minHeight: 120,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
  counter: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
}));
