import { createReport, type Report } from '../../../api/reports';
import { runDetached } from '../../../lib/logError';
import type { Account } from '../../../session/Account';
import { createUploadQueue } from '../../uploads/lib/uploadQueue';
import {
  deriveReportId,
  removeDraft,
  storedReportDrafts,
  type ReportDraft,
  type ValidDraft,
} from './reportDraft';

/** Removes `draft` from the device, with its screenshot files. */
export async function discardDraft(
  account: Account,
  draft: ReportDraft,
): Promise<void> {
  await account.storage
    .open(storedReportDrafts)
    .update(drafts => removeDraft(drafts, draft.id));
  await account.getService(createUploadQueue).discard(draft.screenshots);
}

/** Uploads the screenshots, opens the case and discards the stored draft. */
export async function submitReport(
  account: Account,
  draft: ValidDraft,
): Promise<Report> {
  const { http, storage } = account;
  const id = deriveReportId(draft);
  const report = await account.getService(createUploadQueue).submit({
    images: draft.screenshots,
    purpose: 'screenshot',
    fieldName: 'screenshotIds',
    send: screenshotIds =>
      createReport(http, {
        id,
        reportedUserId: draft.subject?.userId,
        category: draft.category,
        description: draft.description,
        screenshotIds,
      }),
  });

  // The member can reopen and edit the draft during a slow request.
  const storedDrafts = storage.open(storedReportDrafts).get();
  if (storedDrafts.some(stored => deriveReportId(stored) === id)) {
    runDetached('Discarding a sent report', discardDraft(account, draft));
  }
  return report;
}
