import { expect, type Locator } from '@playwright/test';

import { sendMessage, type Member } from './members';
import type { Phone } from './Phone';

export function getChatRow({ page }: Phone, name: string): Locator {
  // A pin or a row of the nearby list has an age after the name.
  return page.getByRole('button', {
    name: new RegExp(`^${name}, (?!\\d+(,|$))`),
  });
}

export function getMessageInput({ page }: Phone): Locator {
  return page.getByRole('textbox', { name: 'Message' });
}

/** The bubble's accessible name ends with the status of an own message. */
export function getBubble({ page }: Phone, body: string): Locator {
  return page.getByRole('button', { name: `: ${body}, ` });
}

export async function openChat(phone: Phone, name: string): Promise<void> {
  await phone.openTab('Chats');
  await getChatRow(phone, name).click();
  await expect(
    phone.page.getByRole('button', { name: 'Chat options' }),
  ).toBeVisible();
}

/** Goes from the pin of `member` through their profile to the thread. */
export async function openChatFromMap(
  { page }: Phone,
  member: Member,
): Promise<void> {
  const pinName = new RegExp(`^${member.name}, .*on the map`);
  await page.getByRole('button', { name: pinName }).click();
  await page.getByRole('button', { name: 'Message', exact: true }).click();
}

export async function typeAndSend(phone: Phone, body: string): Promise<void> {
  await getMessageInput(phone).fill(body);
  await phone.page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** Creates an active conversation, whose last message is from `recipient`. */
export async function startConversation(
  initiator: Member,
  recipient: Member,
): Promise<void> {
  await sendMessage(initiator, recipient, 'Hello!');
  await sendMessage(recipient, initiator, 'Hi there');
}
