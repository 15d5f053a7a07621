import { buildLocalImage } from '../../../../dev/gateways';
import {
  getRequestBodies,
  launchSignedIn,
  server,
} from '../../../../dev/testing';
import {
  buildReport,
  REPORT_TEXT,
  RUI,
  TIAGO,
} from '../../../../dev/testing/reports';
import { createDraft, storedReportDrafts } from './reportDraft';
import { submitReport } from './submitReport';

function buildDraft() {
  return { ...createDraft(TIAGO), category: 'other', description: REPORT_TEXT };
}

beforeEach(() => {
  server.onPost('/uploads').reply(201, { id: 'upload-1' });
  server.onPost('/reports').reply(201, buildReport());
});

test.each([
  ['description', `${REPORT_TEXT} He followed me.`],
  ['category', 'threat'],
  ['subject', RUI],
  ['screenshots', [buildLocalImage('chat.jpg')]],
])('a change of %s gets a new report id', async (fieldName, value) => {
  const { account } = await launchSignedIn();
  const draft = buildDraft();

  await submitReport(account, draft);
  await submitReport(account, { ...draft, [fieldName]: value });

  const [first, second] = getRequestBodies('post', '/reports');
  expect(second.id).not.toBe(first.id);
});

test('a change of shouldBlock or of outer spaces keeps the report id', async () => {
  const { account } = await launchSignedIn();
  const draft = buildDraft();

  await submitReport(account, draft);
  await submitReport(account, {
    ...draft,
    shouldBlock: true,
    description: `${REPORT_TEXT} `,
  });

  const [first, second] = getRequestBodies('post', '/reports');
  expect(second.id).toBe(first.id);
});

test('keeps a draft that was edited during the request', async () => {
  const { account } = await launchSignedIn();
  const storedDrafts = account.storage.open(storedReportDrafts);
  const draft = buildDraft();
  const editedDraft = { ...draft, description: `${REPORT_TEXT} And more.` };
  await storedDrafts.set([draft]);

  const submission = submitReport(account, draft);
  await storedDrafts.set([editedDraft]);
  await submission;

  expect(storedDrafts.get()).toEqual([editedDraft]);
});
