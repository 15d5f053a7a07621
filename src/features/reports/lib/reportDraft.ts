import type { UseFormReturn } from 'react-hook-form';
import { v4, v5 } from 'uuid';

import type { ReportCategory } from '../../../api/reports';
import type { LocalImage } from '../../../gateways';
import type { ReportSubject } from '../../../navigation/types';
import type { StoredValueDefinition } from '../../../storage/StoredValue';

export interface ReportDraft {
  id: string;
  subject: ReportSubject | null;
  category: ReportCategory | null;
  description: string;
  screenshots: LocalImage[];
  shouldBlock: boolean;
}

/** A draft that has passed the form's validation. */
export type ValidDraft = ReportDraft & { category: ReportCategory };

export type DraftForm = UseFormReturn<ReportDraft, unknown, ValidDraft>;

/** Most recently edited first. Holds only drafts for which `hasContent` is true. */
export const storedReportDrafts: StoredValueDefinition<ReportDraft[]> = {
  name: 'reportDrafts',
  initialValue: [],
  isUnsent: true,
};

export function createDraft(subject?: ReportSubject): ReportDraft {
  return {
    id: v4(),
    subject: subject ?? null,
    category: null,
    description: '',
    screenshots: [],
    shouldBlock: false,
  };
}

export function hasContent({ description, screenshots }: ReportDraft): boolean {
  return description.trim() !== '' || screenshots.length > 0;
}

/**
 * Returns the latest draft about `subject`, or the latest of all without one.
 * A draft is never reassigned to another subject.
 */
export function findDraft(
  drafts: ReportDraft[],
  subject?: ReportSubject,
): ReportDraft | undefined {
  return drafts.find(
    draft => !subject || draft.subject?.userId === subject.userId,
  );
}

export function removeDraft(drafts: ReportDraft[], id: string): ReportDraft[] {
  return drafts.filter(draft => draft.id !== id);
}

export function upsertDraft(
  drafts: ReportDraft[],
  draft: ReportDraft,
): ReportDraft[] {
  const otherDrafts = removeDraft(drafts, draft.id);
  return hasContent(draft) ? [draft, ...otherDrafts] : otherDrafts;
}

/**
 * The idempotency key, derived from the content. The server ignores the body
 * of a repeated id, so an edit after a lost response needs a different one.
 */
export function deriveReportId(draft: ReportDraft): string {
  const content = [
    draft.subject?.userId,
    draft.category,
    draft.description.trim(),
    draft.screenshots.map(image => image.uri),
  ];
  return v5(JSON.stringify(content), draft.id);
}
