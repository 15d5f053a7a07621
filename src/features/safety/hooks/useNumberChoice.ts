import { useDialogs } from '../../../components/DialogProvider';
import { useGateways } from '../../../context/RuntimeContext';
import type { DeviceContact } from '../../../gateways';
import { isolateDirection } from '../../../lib/text';
import { listNumberChoices, type NumberChoice } from '../lib/addressBook';
import { formatPhoneNumber } from '../lib/phoneNumbers';

/** The function asks only when a contact has several numbers; null means cancelled. */
export function useNumberChoice(): (
  contact: DeviceContact,
) => Promise<NumberChoice | null> {
  const { deviceInfo } = useGateways();
  const dialogs = useDialogs();

  return async contact => {
    const choices = listNumberChoices(contact, deviceInfo.getRegion());
    if (choices.length <= 1) {
      return choices[0] ?? null;
    }
    return dialogs.choose({
      title: `Which number for ${isolateDirection(contact.name)}?`,
      message: 'Choose one that receives texts.',
      options: choices.map(choice => ({
        value: choice,
        label: describeChoice(choice),
      })),
    });
  };
}

function describeChoice({ label, number, phoneE164 }: NumberChoice): string {
  const shownNumber = phoneE164 ? formatPhoneNumber(phoneE164) : number;
  return label ? `${shownNumber} · ${label}` : shownNumber;
}
