import Plus from 'lucide-react-native/icons/plus';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { CaseList } from '../../features/reports/components/CaseList';
import type { MainScreenProps } from '../../navigation/types';

export function ReportCasesScreen({
  navigation,
}: MainScreenProps<'ReportCases'>) {
  const openReportForm = () => navigation.navigate('Report');
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title="Your reports"
          trailing={
            <IconButton
              icon={Plus}
              label="New report"
              onPress={openReportForm}
            />
          }
        />
      }
    >
      <CaseList onCreateReport={openReportForm} />
    </Screen>
  );
}
