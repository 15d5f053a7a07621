import Trash from 'lucide-react-native/icons/trash';
import { Controller, useForm } from 'react-hook-form';

import { getErrorMessage, getFieldErrorMessage } from '../../api/errorMessages';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { useDialogs } from '../../components/DialogProvider';
import { FieldError } from '../../components/FieldError';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useMe } from '../../context/AccountContext';
import { PasswordField } from '../../features/auth/components/PasswordField';
import { hasSavedProfile } from '../../features/profile/lib/setupDraft';
import { ExportAccountRow } from '../../features/settings/components/ExportAccountRow';
import { TopicList } from '../../features/settings/components/TopicList';
import { useDeleteAccount } from '../../features/settings/hooks/useDeleteAccount';
import { getDeletionTopics } from '../../features/settings/lib/deletionTopics';

/** Links to no other route, so that any signed-in navigator can mount it. */
export function DeleteAccountScreen() {
  const me = useMe();
  const dialogs = useDialogs();
  const { mutate: deleteAccount, isPending } = useDeleteAccount();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { password: '' },
  });
  const canExport = me.status === 'active' && hasSavedProfile(me);

  function showError(error: Error): void {
    const message = getFieldErrorMessage(error, 'password');
    if (message) {
      setError('password', { message }, { shouldFocus: true });
    } else {
      setError('root', { message: getErrorMessage(error) });
    }
  }

  const submit = handleSubmit(async ({ password }) => {
    const isConfirmed = await dialogs.confirm({
      icon: Trash,
      title: 'Delete your account for good?',
      message: 'There’s no way to get it back.',
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteAccount(password, { onError: showError });
    }
  });

  return (
    <Screen
      header={<ScreenHeader title="Delete account" />}
      footer={
        <>
          <FieldError message={formState.errors.root?.message} />
          <Button
            label="Delete my account"
            variant="destructive"
            isLoading={isPending}
            onPress={() => submit()}
          />
        </>
      }
    >
      <Text color="textSecondary">
        {canExport
          ? 'This can’t be undone. If you only need a break, Hidden Mode takes you off the map.'
          : 'This can’t be undone.'}
      </Text>
      <TopicList topics={getDeletionTopics(me)} />
      {canExport && (
        <RowGroup>
          <ExportAccountRow />
        </RowGroup>
      )}
      <Controller
        control={control}
        name="password"
        rules={{ required: 'Enter your password to confirm it’s you.' }}
        render={({ field, fieldState }) => (
          <PasswordField
            ref={field.ref}
            label="Password"
            hint="To confirm it’s you"
            returnKeyType="done"
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onSubmitEditing={() => submit()}
          />
        )}
      />
    </Screen>
  );
}
