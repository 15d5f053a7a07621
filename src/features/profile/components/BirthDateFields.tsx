import { useMemo, useRef } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { FieldError } from '../../../components/FieldError';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useGateways } from '../../../context/RuntimeContext';
import { extractDigits } from '../../../lib/digits';
import { fontWeight, spacing, typography } from '../../../theme';
import {
  DATE_PART_LENGTHS,
  getDatePartOrder,
  isPartComplete,
  type DatePart,
  type DateParts,
} from '../lib/birthDate';

const PART_PROPS = {
  day: { label: 'Day', placeholder: 'DD', autoComplete: 'birthdate-day' },
  month: { label: 'Month', placeholder: 'MM', autoComplete: 'birthdate-month' },
  year: { label: 'Year', placeholder: 'YYYY', autoComplete: 'birthdate-year' },
} as const;

interface BirthDateFieldsProps {
  value: DateParts;
  error?: string;
  isReadOnly: boolean;
  onChange(part: DatePart, digits: string): void;
}

/** Day, month and year, in the order of the device's locale. */
export function BirthDateFields({
  value,
  error,
  isReadOnly,
  onChange,
}: BirthDateFieldsProps) {
  const locale = useGateways().deviceInfo.getLocale();
  const order = useMemo(() => getDatePartOrder(locale), [locale]);
  const inputsRef = useRef<(TextInput | null)[]>([]);

  function handleChangeText(index: number, text: string): void {
    const part = order[index];
    const digits = extractDigits(text).slice(0, DATE_PART_LENGTHS[part]);
    onChange(part, digits);
    if (isPartComplete(part, digits)) {
      inputsRef.current[index + 1]?.focus();
    }
  }

  function handleKeyPress(index: number, key: string): void {
    if (key === 'Backspace' && value[order[index]] === '') {
      inputsRef.current[index - 1]?.focus();
    }
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {order.map((part, index) => (
          <View
            key={part}
            style={part === 'year' ? styles.wide : styles.narrow}
          >
            <Text
              aria-hidden
              variant="footnote"
              weight="bold"
              maxFontSizeMultiplier={1.4}
              style={styles.label}
            >
              {PART_PROPS[part].label}
            </Text>
            <TextField
              ref={input => {
                inputsRef.current[index] = input;
              }}
              {...PART_PROPS[part]}
              isLabelHidden
              value={value[part]}
              onChangeText={text => handleChangeText(index, text)}
              onKeyPress={event => handleKeyPress(index, event.nativeEvent.key)}
              autoFocus={index === 0 && !isReadOnly}
              inputMode="numeric"
              maxFontSizeMultiplier={1.2}
              readOnly={isReadOnly}
              selectTextOnFocus
              style={styles.input}
            />
          </View>
        ))}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  label: { marginBottom: spacing.sm, paddingHorizontal: spacing.xs },
  narrow: { flex: 2 },
  wide: { flex: 3 },
  input: {
    minHeight: 68,
    paddingHorizontal: 0,
    textAlign: 'center',
    fontSize: typography.headline.fontSize,
    fontWeight: fontWeight.bold,
  },
});
