import Ban from 'lucide-react-native/icons/ban';
import { Controller, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '../../../components/Card';
import { SwitchRow } from '../../../components/SwitchRow';
import { TextField } from '../../../components/TextField';
import { isolateDirection } from '../../../lib/text';
import { spacing } from '../../../theme';
import type { DraftForm, ReportDraft } from '../lib/reportDraft';
import {
  MAX_DESCRIPTION_LENGTH,
  MIN_DESCRIPTION_LENGTH,
  validateDescription,
} from '../lib/reportRules';
import { CategoryField } from './CategoryField';
import { ScreenshotsField } from './ScreenshotsField';
import { SubjectField } from './SubjectField';

interface ReportFieldsProps {
  form: DraftForm;
  isSubmitting: boolean;
}

export function ReportFields({ form, isSubmitting }: ReportFieldsProps) {
  const { control, setValue } = form;
  const [subject, screenshots, shouldBlock] = useWatch({
    control,
    name: ['subject', 'screenshots', 'shouldBlock'],
  });
  const subjectName = subject && isolateDirection(subject.displayName);

  function changeSubject(nextSubject: ReportDraft['subject']): void {
    setValue('shouldBlock', false);
    setValue('subject', nextSubject);
  }

  return (
    <View style={styles.fields}>
      <SubjectField subject={subject} onChange={changeSubject} />
      <Controller
        control={control}
        name="category"
        rules={{ required: 'Choose the closest category.' }}
        render={({ field, fieldState }) => (
          <CategoryField
            category={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="description"
        rules={{ validate: validateDescription }}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="What happened?"
            hint={`At least ${MIN_DESCRIPTION_LENGTH} characters`}
            placeholder="What was said or done, and when"
            multiline
            readOnly={isSubmitting}
            maxCharacters={MAX_DESCRIPTION_LENGTH}
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            style={styles.description}
          />
        )}
      />
      <ScreenshotsField
        screenshots={screenshots}
        onChange={images => setValue('screenshots', images)}
      />
      {subjectName && (
        <RowGroup>
          <SwitchRow
            icon={Ban}
            title={`Also block ${subjectName}`}
            subtitle="You’ll disappear for each other."
            isOn={shouldBlock}
            onChange={isOn => setValue('shouldBlock', isOn)}
          />
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  description: { maxHeight: 220 },
});
