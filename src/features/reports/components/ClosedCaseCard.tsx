import ShieldCheck from 'lucide-react-native/icons/shield-check';

import type { Report } from '../../../api/reports';
import { Text } from '../../../components/Text';
import { navigationRef } from '../../../navigation/navigationRef';
import { CASE_STATES } from '../lib/caseStates';
import { NoticeCard } from './NoticeCard';

interface ClosedCaseCardProps {
  reports: Report[];
  onDismiss(): void;
}

export function ClosedCaseCard({ reports, onDismiss }: ClosedCaseCardProps) {
  const [report] = reports;
  if (!report) {
    return null;
  }
  const isSingle = reports.length === 1;

  function openReports(): void {
    onDismiss();
    navigationRef.navigate('ReportCases');
  }

  return (
    <NoticeCard
      icon={ShieldCheck}
      color="success"
      title={
        isSingle
          ? `Case ${report.caseId} is closed`
          : `${reports.length} of your cases are closed`
      }
      primaryAction={{ label: 'Got it', onPress: onDismiss }}
      secondaryAction={{ label: 'Your reports', onPress: openReports }}
    >
      <Text variant="footnote" color="textSecondary">
        {isSingle
          ? CASE_STATES[report.state].explanation
          : 'Our team has reviewed them. Thank you for telling us.'}
      </Text>
    </NoticeCard>
  );
}
