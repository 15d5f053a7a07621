import FilePen from 'lucide-react-native/icons/file-pen';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useForm } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  getErrorMessage,
  getFieldErrorMessage,
} from '../../../api/errorMessages';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useDialogs } from '../../../components/DialogProvider';
import { FieldError } from '../../../components/FieldError';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useAccount, useStoredValue } from '../../../context/AccountContext';
import { useIsOnline } from '../../../context/deviceStatus';
import { runDetached } from '../../../lib/logError';
import { spacing } from '../../../theme';
import { useDraftAutosave } from '../hooks/useDraftAutosave';
import { useSubmitReport } from '../hooks/useSubmitReport';
import {
  hasContent,
  removeDraft,
  storedReportDrafts,
  type DraftForm,
  type ReportDraft,
} from '../lib/reportDraft';
import { discardDraft } from '../lib/submitReport';
import { DraftList } from './DraftList';
import { IconNote } from './IconNote';
import { ReportFields } from './ReportFields';
import { SaveStatus } from './SaveStatus';

/** Below this width, at 100% text size, the save status moves to the footer. */
const COMPACT_WIDTH = 360;

interface ReportFormProps {
  initialDraft: ReportDraft;
  onOpenDraft(draft: ReportDraft): void;
  onStartNew(): void;
}

/** Edits one draft. Remount it, with `key`, to edit another. */
export function ReportForm({
  initialDraft,
  onOpenDraft,
  onStartNew,
}: ReportFormProps) {
  const account = useAccount();
  const dialogs = useDialogs();
  const isOnline = useIsOnline();
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < COMPACT_WIDTH;
  const form: DraftForm = useForm({ defaultValues: initialDraft });
  const autosave = useDraftAutosave(form);
  const submission = useSubmitReport();
  const drafts = useStoredValue(storedReportDrafts);
  const otherDrafts = removeDraft(drafts, initialDraft.id);
  const isStored = otherDrafts.length < drafts.length;
  const isSubmitting = submission.isPending || submission.isSuccess;

  function showFieldError(error: Error): void {
    const message = getFieldErrorMessage(error, 'description');
    if (message) {
      form.setError('description', { message }, { shouldFocus: true });
    }
  }

  const submit = form.handleSubmit(draft =>
    submission.mutate(draft, { onError: showFieldError }),
  );

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      icon: Trash,
      title: 'Discard this report?',
      message: 'What you wrote and attached will be removed from this phone.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) {
      runDetached(
        'Discarding a report draft',
        discardDraft(account, form.getValues()),
      );
      onStartNew();
    }
  }

  // The category's own error can be scrolled out of view, and takes no focus.
  const footerError =
    form.formState.errors.category && !form.formState.errors.description
      ? 'Choose a category above.'
      : submission.error && getErrorMessage(submission.error);

  const saveStatus = isStored && <SaveStatus hasFailed={autosave.hasFailed} />;
  const footerNote = isCompact ? (
    saveStatus
  ) : (
    <IconNote
      icon={ShieldCheck}
      color="success"
      text="Our team reviews every report."
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title="Report a Problem"
          trailing={!isCompact && saveStatus}
        />
      }
      footer={
        <>
          {footerError ? <FieldError message={footerError} /> : footerNote}
          <Button
            label="Submit report"
            isLoading={isSubmitting}
            onPress={() => submit()}
          />
        </>
      }
    >
      <View style={[styles.content, isSubmitting && styles.locked]}>
        {!isOnline && (
          <Banner
            icon={WifiOff}
            title="You’re offline"
            message="Keep writing, and submit when you reconnect."
          />
        )}
        {hasContent(initialDraft) && (
          <Banner
            icon={FilePen}
            color="primaryText"
            title="Your unsent report"
            message="Just as you left it."
            action={{ label: 'Start another', onPress: onStartNew }}
          />
        )}
        <ReportFields form={form} isSubmitting={isSubmitting} />
        {isStored && (
          <Button
            label="Discard draft"
            variant="plain"
            size="sm"
            onPress={confirmDiscard}
          />
        )}
        {otherDrafts.length > 0 && (
          <DraftList drafts={otherDrafts} onOpen={onOpenDraft} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  locked: { pointerEvents: 'none' },
});
