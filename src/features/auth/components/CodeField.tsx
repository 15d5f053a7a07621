import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { FieldError } from '../../../components/FieldError';
import { SectionHeading } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { extractDigits } from '../../../lib/digits';
import {
  createThemedStyles,
  radius,
  spacing,
  targetSize,
  useTheme,
} from '../../../theme';
import { CODE_LENGTH } from '../lib/credentialRules';

const LABEL = `${CODE_LENGTH}-digit code`;

interface CodeFieldProps {
  ref?: Ref<TextInput>;
  value: string;
  error?: string;
  onChange(code: string): void;
}

/** One input over the drawn boxes, so that paste and autofill work. */
export function CodeField({ ref, value, error, onChange }: CodeFieldProps) {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);

  function handleChangeText(text: string): void {
    const digits = extractDigits(text);
    // A whole code pasted after earlier digits replaces them.
    const isPasted = digits.length === value.length + CODE_LENGTH;
    onChange(
      isPasted ? digits.slice(-CODE_LENGTH) : digits.slice(0, CODE_LENGTH),
    );
  }

  return (
    <View style={styles.field}>
      <SectionHeading title={LABEL} />
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                isFocused && index === activeIndex && styles.activeBox,
                error !== undefined && styles.invalidBox,
              ]}
            >
              <Text variant="headline">{value[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          ref={ref}
          aria-label={LABEL}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoComplete="one-time-code"
          autoFocus
          inputMode="numeric"
          keyboardAppearance={colorScheme}
          selectionColor="transparent"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: targetSize.lg + spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeBox: { borderColor: colors.primaryText },
  invalidBox: { borderColor: colors.dangerText },
  // iOS sends no touch to a view whose opacity is below 0.01.
  input: { color: colors.background, opacity: 0.02 },
}));
