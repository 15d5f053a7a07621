import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';

import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useMe } from '../../../context/AccountContext';
import { useMainNavigation } from '../../../navigation/useMainNavigation';
import { useSignOut } from '../../auth/hooks/useSignOut';
import { ExportAccountRow } from './ExportAccountRow';

export function AccountSettings() {
  const navigation = useMainNavigation();
  const { email } = useMe();
  const signOut = useSignOut();
  return (
    <Section title="Account" color="textSecondary" hint={email}>
      <RowGroup>
        <ExportAccountRow />
        <ListRow
          icon={LogOut}
          title="Sign out"
          trailing={null}
          onPress={signOut}
        />
        <ListRow
          icon={Trash}
          title="Delete account"
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </Section>
  );
}
