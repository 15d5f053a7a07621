import FilePen from 'lucide-react-native/icons/file-pen';

import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { formatCount, normalizeLine } from '../../../lib/text';
import { formatReportTitle } from '../lib/describeReport';
import type { ReportDraft } from '../lib/reportDraft';

const EXCERPT_LENGTH = 60;

interface DraftListProps {
  drafts: ReportDraft[];
  onOpen(draft: ReportDraft): void;
}

export function DraftList({ drafts, onOpen }: DraftListProps) {
  return (
    <Section title="Your other unsent reports" color="textSecondary">
      <RowGroup>
        {drafts.map(draft => (
          <ListRow
            key={draft.id}
            icon={FilePen}
            title={formatReportTitle(
              draft.category,
              draft.subject?.displayName,
            )}
            subtitle={formatExcerpt(draft)}
            onPress={() => onOpen(draft)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function formatExcerpt({ description, screenshots }: ReportDraft): string {
  const characters = Array.from(normalizeLine(description));
  const ellipsis = characters.length > EXCERPT_LENGTH ? '…' : '';
  return (
    characters.slice(0, EXCERPT_LENGTH).join('') + ellipsis ||
    formatCount(screenshots.length, 'screenshot')
  );
}
