import { useState } from 'react';

import { useAccount } from '../../context/AccountContext';
import { ReportForm } from '../../features/reports/components/ReportForm';
import {
  createDraft,
  findDraft,
  storedReportDrafts,
} from '../../features/reports/lib/reportDraft';
import type { MainScreenProps, ReportSubject } from '../../navigation/types';

export function ReportScreen({ route }: MainScreenProps<'Report'>) {
  const subject = route.params?.subject;
  return <DraftEditor key={subject?.userId} subject={subject} />;
}

function DraftEditor({ subject }: { subject?: ReportSubject }) {
  const storedDrafts = useAccount().storage.open(storedReportDrafts);
  const [draft, setDraft] = useState(
    () => findDraft(storedDrafts.get(), subject) ?? createDraft(subject),
  );
  return (
    <ReportForm
      key={draft.id}
      initialDraft={draft}
      onOpenDraft={setDraft}
      onStartNew={() => setDraft(createDraft(subject))}
    />
  );
}
