import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { findRows } from './database';
import { API_URL } from './environment';
import type { Member } from './members';
import { createModerator } from './moderators';
import type { Phone } from './Phone';

const CASE_ID_PATTERN = /^[A-Z\d]{4}-[A-Z\d]{4}$/;
export const REPORT_TEXT =
  'He keeps asking where I live after I said no, and sent insults when I stopped replying.';

export async function openReportForm(phone: Phone): Promise<void> {
  await phone.openTab('Safety');
  await phone.pressButton(/^Report a Problem/);
}

export async function fillReport(
  { page }: Phone,
  description = REPORT_TEXT,
): Promise<void> {
  await page.getByRole('radio', { name: 'Harassment' }).click();
  await page.getByLabel('What happened?').fill(description);
}

export function addScreenshots(phone: Phone, paths: string[]): Promise<void> {
  const trigger = phone.page.getByRole('button', { name: 'Add screenshots' });
  return phone.pickImages(trigger, paths);
}

/** Resolves to the case ID on the confirmation. */
export async function submitReport(phone: Phone): Promise<string> {
  await phone.pressButton('Submit report');
  return phone.page.getByText(CASE_ID_PATTERN).innerText();
}

/** Opens a case through the API, and resolves to its case ID. */
export async function createReport(
  reporter: Member,
  subject: Member | null,
  category = 'harassment',
  description = REPORT_TEXT,
): Promise<string> {
  const { data } = await reporter.api.post('/reports', {
    id: randomUUID(),
    reportedUserId: subject?.id,
    category,
    description,
    screenshotIds: [],
  });
  return data.caseId;
}

/** The moderation console in a browser page, signed in as a new moderator. */
export class ModerationConsole {
  private constructor(private readonly page: Page) {}

  static async open(page: Page): Promise<ModerationConsole> {
    const moderator = await createModerator();
    await page.goto(`${API_URL}/console/`);
    await page.getByLabel('Email').fill(moderator.email);
    await page.getByLabel('Password').fill(moderator.password);
    await page.getByLabel('Authenticator code').fill(await moderator.getOtp());
    await page.getByRole('button', { name: 'Sign in' }).click();
    await expect(page).not.toHaveURL(/login/);
    return new ModerationConsole(page);
  }

  async takeCase(caseId: string): Promise<void> {
    const { page } = this;
    await page.goto(`${API_URL}/console/moderation/report/?q=${caseId}`);
    await page.getByRole('link', { name: caseId }).first().click();
    await page.getByRole('button', { name: 'Take the case' }).click();
  }

  async decideCase(
    caseId: string,
    decision: 'Dismiss' | 'Warn' | 'Ban',
  ): Promise<void> {
    const { page } = this;
    await this.takeCase(caseId);
    await page.getByRole('radio', { name: new RegExp(`^${decision}`) }).check();
    await page.getByLabel('Note', { exact: true }).fill('Read the messages.');
    await page.getByRole('button', { name: 'Close the case' }).click();
    await expect(page.getByText(`${caseId} is closed`)).toBeVisible();
  }

  async removeFirstPhoto(member: Member): Promise<void> {
    const { page } = this;
    await page.goto(`${API_URL}/console/accounts/user/${member.id}/`);
    await page
      .locator('[name=remove_photo-photo_id]')
      .first()
      .check({ force: true });
    await page.locator('[name=remove_photo-note]').fill('Not of the member.');
    await page.getByRole('button', { name: 'Remove the photo' }).click();
  }

  async reviewSelfie(
    member: Member,
    decision: 'Approve' | 'Reject',
  ): Promise<void> {
    const [request] = await findRows('moderation.VerificationRequest', {
      user_id: member.id,
      state: 'pending',
    });
    await this.page.goto(
      `${API_URL}/console/moderation/verificationrequest/${request?.id}/`,
    );
    await this.page.getByRole('button', { name: decision }).click();
  }
}
