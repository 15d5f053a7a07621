import Download from 'lucide-react-native/icons/download';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '../../../components/ListRow';
import { useTheme } from '../../../theme';
import { useExportAccount } from '../hooks/useExportAccount';

export function ExportAccountRow() {
  const { colors } = useTheme();
  const { mutate: exportAccount, isPending } = useExportAccount();
  return (
    <ListRow
      icon={Download}
      title="Download my data"
      trailing={
        isPending ? <ActivityIndicator color={colors.primaryText} /> : null
      }
      onPress={() => !isPending && exportAccount()}
    />
  );
}
