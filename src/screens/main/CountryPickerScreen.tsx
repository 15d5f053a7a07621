import { useState } from 'react';

import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchableList } from '../../features/safety/components/SearchableList';
import {
  listCallingCountries,
  searchCallingCountries,
} from '../../features/safety/lib/phoneNumbers';
import type { MainScreenProps } from '../../navigation/types';

export function CountryPickerScreen({
  navigation,
}: MainScreenProps<'CountryPicker'>) {
  const [countries] = useState(listCallingCountries);
  return (
    <Screen header={<ScreenHeader title="Country" />} isScrollable={false}>
      <SearchableList
        searchLabel="Search by country or code"
        items={countries}
        searchItems={searchCallingCountries}
        getKey={country => country.code}
        renderItem={country => (
          <ListRow
            title={country.name}
            value={country.callingCode}
            trailing={null}
            onPress={() =>
              navigation.popTo(
                'ManualContact',
                { countryCode: country.code },
                { merge: true },
              )
            }
          />
        )}
      />
    </Screen>
  );
}
