import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type { Member } from './members';
import type { Phone } from './Phone';

export const TRUSTED_CONTACTS = [
  { name: 'Mum', phoneE164: '+5581998765432' },
  { name: 'Pedro', phoneE164: '+5511987654321' },
];

export async function addTrustedContacts(
  member: Member,
  contacts = TRUSTED_CONTACTS,
) {
  for (const contact of contacts) {
    await member.api.post('/trusted-contacts', {
      id: randomUUID(),
      ...contact,
    });
  }
}

/** Waits for the composer, and returns its text with the live link. */
export async function readComposedText(phone: Phone) {
  const getMessages = async () =>
    (await phone.getDeviceState()).composedMessages;
  await expect.poll(getMessages, { timeout: 15_000 }).not.toEqual([]);
  const [message] = await getMessages();
  return { ...message, link: message.body.split(' ').at(-1)! };
}
