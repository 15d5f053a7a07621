import Plus from 'lucide-react-native/icons/plus';
import { useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Chip, ChipGroup } from '../../../components/Chip';
import { FieldError } from '../../../components/FieldError';
import { IconButton } from '../../../components/IconButton';
import { Section } from '../../../components/Section';
import { TextField } from '../../../components/TextField';
import { useToasts } from '../../../components/ToastProvider';
import { useGateways } from '../../../context/RuntimeContext';
import { foldText } from '../../../lib/text';
import { spacing } from '../../../theme';
import { useProfileField } from '../hooks/useProfileField';
import { includesInterest, SUGGESTED_INTERESTS } from '../lib/interests';
import {
  INTEREST_LIMIT_MESSAGE,
  MAX_INTEREST_COUNT,
} from '../lib/profileRules';
import { addInterest, type ProfileValues } from '../lib/profileValues';

export function InterestsField() {
  const { haptics } = useGateways();
  const toasts = useToasts();
  const { trigger, setError } = useFormContext<ProfileValues>();
  const { value: interests, error, setValue } = useProfileField('interests');
  const { setValue: setCustomInterest, ...customField } =
    useProfileField('customInterest');
  const ownInterests = interests.filter(
    interest => !includesInterest(SUGGESTED_INTERESTS, interest),
  );

  function toggleInterest(interest: string): void {
    haptics.trigger('selection');
    if (includesInterest(interests, interest)) {
      setValue(
        interests.filter(other => foldText(other) !== foldText(interest)),
      );
    } else if (interests.length < MAX_INTEREST_COUNT) {
      setValue([...interests, interest]);
    } else {
      toasts.showFailure(INTEREST_LIMIT_MESSAGE);
    }
  }

  async function addCustomInterest(): Promise<void> {
    if (includesInterest(interests, customField.value)) {
      setError('customInterest', { message: 'You’ve already added this.' });
    } else if (await trigger('customInterest')) {
      setValue(addInterest(interests, customField.value));
      setCustomInterest('');
    }
  }

  return (
    <Section
      title="Interests"
      hint={`${interests.length} of ${MAX_INTEREST_COUNT} chosen`}
    >
      <TextField
        label="Add your own interest"
        isLabelHidden
        placeholder="Add your own"
        onChangeText={setCustomInterest}
        enterKeyHint="done"
        onSubmitEditing={addCustomInterest}
        trailing={
          <IconButton
            icon={Plus}
            label="Add interest"
            variant="raised"
            disabled={customField.value.trim() === ''}
            onPress={addCustomInterest}
            style={styles.addButton}
          />
        }
        {...customField}
      />
      <FieldError message={error} />
      <ChipGroup style={styles.chips}>
        {[...ownInterests, ...SUGGESTED_INTERESTS].map(interest => (
          <Chip
            key={interest}
            label={interest}
            isSelected={includesInterest(interests, interest)}
            onPress={() => toggleInterest(interest)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  addButton: { marginRight: spacing.xs },
  chips: { marginTop: spacing.sm },
});
