import Globe from 'lucide-react-native/icons/globe';
import { useEffect } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { useGateways } from '../../context/RuntimeContext';
import { useAddTrustedContact } from '../../features/safety/hooks/useTrustedContacts';
import {
  validateContactName,
  validatePhoneNumber,
} from '../../features/safety/lib/contactRules';
import {
  getCallingCountry,
  normalizePhoneNumber,
} from '../../features/safety/lib/phoneNumbers';
import type { MainScreenProps } from '../../navigation/types';

export function ManualContactScreen({
  navigation,
  route: { params = {} },
}: MainScreenProps<'ManualContact'>) {
  const { deviceInfo } = useGateways();
  const addContact = useAddTrustedContact();
  const countryCode = params.countryCode ?? deviceInfo.getRegion();
  const country = getCallingCountry(countryCode);
  const { control, getValues, handleSubmit, setError, trigger } = useForm({
    defaultValues: { name: params.name ?? '', number: params.number ?? '' },
  });

  // Explains a number that the address book handed over, and follows the country.
  useEffect(() => {
    if (getValues('number') !== '') {
      void trigger('number');
    }
  }, [countryCode, getValues, trigger]);

  const submit = handleSubmit(({ name, number }) => {
    const phoneE164 = normalizePhoneNumber(number, countryCode);
    const refusal = phoneE164 && addContact(name, phoneE164);
    if (refusal) {
      setError('number', { message: refusal });
    } else {
      navigation.goBack();
    }
  });

  return (
    <Screen
      header={<ScreenHeader title="Add a contact" />}
      footer={<Button label="Add contact" onPress={() => submit()} />}
    >
      <Controller
        control={control}
        name="name"
        rules={{ validate: validateContactName }}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Name"
            autoCapitalize="words"
            autoCorrect={false}
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
          />
        )}
      />
      <Section title="Country">
        <RowGroup>
          <ListRow
            icon={Globe}
            title={country?.name ?? 'Choose a country'}
            value={country?.callingCode}
            onPress={() => navigation.navigate('CountryPicker')}
          />
        </RowGroup>
      </Section>
      <Controller
        control={control}
        name="number"
        rules={{ validate: number => validatePhoneNumber(number, countryCode) }}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Phone number"
            hint="With the area code"
            keyboardType="phone-pad"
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
