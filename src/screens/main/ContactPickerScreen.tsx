import BookUser from 'lucide-react-native/icons/book-user';
import Keyboard from 'lucide-react-native/icons/keyboard';

import { Button, type ButtonProps } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useToasts } from '../../components/ToastProvider';
import { usePermissionStatus } from '../../context/RuntimeContext';
import { AddressBookList } from '../../features/safety/components/AddressBookList';
import { useNumberChoice } from '../../features/safety/hooks/useNumberChoice';
import { usePermissionPrompt } from '../../context/usePermissionPrompt';
import { useAddTrustedContact } from '../../features/safety/hooks/useTrustedContacts';
import type { DeviceContact } from '../../gateways';
import type { MainScreenProps } from '../../navigation/types';

export function ContactPickerScreen({
  navigation,
}: MainScreenProps<'ContactPicker'>) {
  const toasts = useToasts();
  const status = usePermissionStatus('contacts');
  const prompt = usePermissionPrompt('contacts', 'Continue');
  const chooseNumber = useNumberChoice();
  const addContact = useAddTrustedContact();
  const header = <ScreenHeader title="Choose a contact" />;
  const manualEntryAction: ButtonProps = {
    label: 'Type a number',
    icon: Keyboard,
    variant: 'secondary',
    onPress: () => navigation.replace('ManualContact'),
  };

  async function selectContact(contact: DeviceContact): Promise<void> {
    const choice = await chooseNumber(contact);
    if (!choice) {
      return;
    }
    if (!choice.phoneE164) {
      navigation.replace('ManualContact', {
        name: contact.name,
        number: choice.number,
      });
      return;
    }
    const refusal = addContact(contact.name, choice.phoneE164);
    if (refusal) {
      toasts.showFailure(refusal);
    } else {
      navigation.goBack();
    }
  }

  if (status === 'granted' || status === 'limited') {
    return (
      <Screen header={header} isScrollable={false}>
        <AddressBookList
          manualEntryAction={manualEntryAction}
          onSelect={selectContact}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <>
          {status !== 'unavailable' && <Button {...prompt} />}
          <Button {...manualEntryAction} />
        </>
      }
    >
      <EmptyState
        icon={BookUser}
        title={
          status === 'requestable'
            ? 'Pick from your contacts'
            : 'Nearish can’t see your contacts'
        }
        message={
          status === 'requestable'
            ? 'Your phone will ask for permission next. Nearish saves only the name and number that you choose.'
            : 'Allow contacts in Settings, or type the number yourself.'
        }
      />
    </Screen>
  );
}
