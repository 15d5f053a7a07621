import type { AxiosInstance } from 'axios';
import { randomBytes, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { io } from 'socket.io-client';

import demoMembers from '../../dev/demo/members.json';
import type { TokenPair } from '../../src/api/types';
import type { Coordinates } from '../../src/gateways';
import { createApiClient } from './api';
import { updateRows } from './database';
import { API_URL, LOCAL_DIRECTORY } from './environment';
import { createEmail, readMailedCode } from './mail';

export const PASSWORD = 'quiet-harbour-42';
export const DEMO_NAMES = demoMembers.map(member => member.name);
const SOCKET_TIMEOUT_MS = 15_000;

export interface Account {
  id: string;
  email: string;
  password: string;
  tokens: TokenPair;
  /** Calls the API as this account. */
  api: AxiosInstance;
}

export interface Member extends Account {
  name: string;
  age: number;
  position: Coordinates | null;
}

export interface MemberOptions {
  /** One of `DEMO_NAMES` also selects that member's portrait, age, bio and tags. */
  name: string;
  /** With null, the member has no presence. */
  position: Coordinates | null;
  age?: number;
  bio?: string;
  interests?: string[];
  /** 1 to 3. */
  photoCount?: number;
  hidden?: boolean;
  verified?: boolean;
}

function findDemoMember(name: string): (typeof demoMembers)[number] {
  return (
    demoMembers.find(member => member.name === name) ??
    demoMembers[name.length % demoMembers.length]
  );
}

/** An 800 by 1000 JPEG. `photoNumber` is 1 to 3. */
export function getPortraitPath(name: string, photoNumber = 1): string {
  const fileName = `${findDemoMember(name).handle}-${photoNumber}.jpg`;
  return join(LOCAL_DIRECTORY, 'portraits', fileName);
}

/** A registered account without a birth date or a profile. */
export async function createAccount(): Promise<Account> {
  const email = createEmail();
  // An address from the IPv6 documentation range, for the per-address limits.
  const api = createApiClient({
    'X-Forwarded-For': `2001:db8::${randomBytes(2).toString('hex')}`,
  });
  await api.post('/auth/code', { email });
  const { data: tokens } = await api.post('/auth/register', {
    email,
    verificationCode: await readMailedCode(email),
    password: PASSWORD,
  });
  api.defaults.headers.common.Authorization = `Bearer ${tokens.access}`;
  const { data: me } = await api.get('/me');
  return { id: me.id, email, password: PASSWORD, tokens, api };
}

/** Uploads the file at `path` and returns the upload's id. */
async function uploadImage(
  account: Account,
  purpose: 'photo' | 'screenshot' | 'selfie',
  path: string,
): Promise<string> {
  const form = new FormData();
  form.append('purpose', purpose);
  form.append('file', new File([readFileSync(path)], 'image.jpg'));
  return (await account.api.post('/uploads', form)).data.id;
}

/** A member with a profile, visible unless `hidden`, made through the API. */
export async function createMember(options: MemberOptions): Promise<Member> {
  const { name, position, photoCount = 1, hidden = false } = options;
  const { age, bio, interests } = { ...findDemoMember(name), ...options };
  const account = await createAccount();
  const { api } = account;

  await api.put('/me/birth-date', {
    birthDate: `${new Date().getUTCFullYear() - age}-01-01`,
    timeZone: 'UTC',
  });
  const photoIds = [];
  for (let photoNumber = 1; photoNumber <= photoCount; photoNumber++) {
    const path = getPortraitPath(name, photoNumber);
    photoIds.push(await uploadImage(account, 'photo', path));
  }
  await api.put('/me/profile', { displayName: name, bio, interests, photoIds });
  await api.put('/me/hidden', { hidden });
  if (position !== null) {
    await api.put('/presence', position);
  }
  if (options.verified) {
    const values = { verification_status: 'verified' };
    await updateRows('accounts.User', { id: account.id }, values);
  }
  return { ...account, name, age, position };
}

/** Sends over a socket of its own. Rejects with the ack's error code. */
export async function sendMessage(
  sender: Account,
  recipient: Account,
  body: string,
): Promise<{ messageId: string; conversationId: string }> {
  const socket = io(API_URL, {
    transports: ['websocket'],
    auth: { token: sender.tokens.access },
    forceNew: true,
  });
  try {
    const ack = await socket
      .timeout(SOCKET_TIMEOUT_MS)
      .emitWithAck('message:send', {
        clientId: randomUUID(),
        recipientId: recipient.id,
        body,
      });
    if (ack.error) {
      throw new Error(`message:send gave code=${ack.error.code}`);
    }
    return ack;
  } finally {
    socket.disconnect();
  }
}
