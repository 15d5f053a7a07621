import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { MAIL_DIRECTORY } from './environment';

export function createEmail(): string {
  return `member-${randomUUID().slice(0, 8)}@example.com`;
}

/** File names start with the time, so the result is oldest first. */
function findMailPaths(email: string): string[] {
  return readdirSync(MAIL_DIRECTORY)
    .sort()
    .map(fileName => join(MAIL_DIRECTORY, fileName))
    .filter(path => readFileSync(path, 'utf8').includes(`\nTo: ${email}\n`));
}

/** Waits for mail to `email`, empties its mailbox and returns the newest mail. */
async function readMail(email: string): Promise<string> {
  await expect
    .poll(() => findMailPaths(email), { message: `Mail to ${email}` })
    .not.toEqual([]);
  const paths = findMailPaths(email);
  const mail = readFileSync(paths[paths.length - 1], 'utf8');
  paths.forEach(path => rmSync(path));
  return mail;
}

export async function readMailedCode(email: string): Promise<string> {
  const mail = await readMail(email);
  const code = mail.slice(mail.indexOf('\n\n')).match(/\b\d{6}\b/)?.[0];
  if (code === undefined) {
    throw new Error(`The mail to ${email} holds no six-digit code:\n${mail}`);
  }
  return code;
}
