import { expect, findRows, sendMessage, test, type Member } from './support';
import {
  getBubble,
  getChatRow,
  getMessageInput,
  openChat,
  openChatFromMap,
  startConversation,
  typeAndSend,
} from './support/chat';
import { getButton } from './support/signUp';

/** The line with the time and ticks, below a bubble. */
const STATUS_HEIGHT = 24;

/** An active conversation that ends with "Message 1" to "Message `count`" from `peer`. */
async function createHistory(member: Member, peer: Member, count: number) {
  await startConversation(member, peer);
  for (let number = 1; number <= count; number++) {
    await sendMessage(peer, member, `Message ${number}`);
  }
}

test('acceptance check 4: request limit', async ({
  createMember,
  openPhone,
}) => {
  const ana = await createMember('Ana');
  const bruno = await createMember('Bruno');
  const anaPhone = await openPhone(ana);
  const brunoPhone = await openPhone(bruno);

  await openChatFromMap(anaPhone, bruno);
  await typeAndSend(anaPhone, 'Hello Bruno');

  await expect(anaPhone.page.getByText('Wait for a reply')).toBeVisible();
  await expect(getMessageInput(anaPhone)).not.toBeEditable();

  await openChat(brunoPhone, 'Ana');
  await getButton(brunoPhone.page, 'Reply').click();
  await typeAndSend(brunoPhone, 'Hello Ana');
  await expect(getBubble(anaPhone, 'Hello Ana')).toBeVisible();
  await typeAndSend(anaPhone, 'Coffee?');

  await expect(getBubble(brunoPhone, 'Coffee?')).toBeVisible();
  await expect(getBubble(anaPhone, 'Coffee?')).toHaveAccessibleName(/Read$/);
  const { data } = await ana.api.get(`/conversations/with/${bruno.id}`);
  expect(data.state).toBe('active');
});

test('acceptance check 5: ignored request', async ({
  createMember,
  openPhone,
}) => {
  const ana = await createMember('Ana');
  const bruno = await createMember('Bruno');
  await sendMessage(ana, bruno, 'Hello Bruno');
  const anaPhone = await openPhone(ana);
  const brunoPhone = await openPhone(bruno);
  await openChat(anaPhone, 'Bruno');
  await expect(anaPhone.page.getByText('Wait for a reply')).toBeVisible();
  const { data: listBefore } = await ana.api.get('/conversations');

  await openChat(brunoPhone, 'Ana');
  await getButton(brunoPhone.page, 'Ignore').click();

  await expect(brunoPhone.page.getByText('Say hello to someone')).toBeVisible();
  await expect(getChatRow(brunoPhone, 'Ana')).toBeHidden();
  await expect(anaPhone.page.getByText('Wait for a reply')).toBeVisible();
  await expect(getBubble(anaPhone, 'Hello Bruno')).toHaveAccessibleName(
    /Sent$/,
  );
  expect((await ana.api.get('/conversations')).data).toEqual(listBefore);
});

test('sends messages queued offline in order, after a restart', async ({
  createMember,
  openPhone,
}) => {
  const ana = await createMember('Ana');
  const bruno = await createMember('Bruno');
  await startConversation(bruno, ana);
  const phone = await openPhone(ana);
  await openChat(phone, 'Bruno');
  await expect(getBubble(phone, 'Hello!')).toBeVisible();

  await phone.updateDevice({ isOnline: false });
  for (const body of ['One', 'Two', 'Three']) {
    await typeAndSend(phone, body);
  }
  await phone.restartApp();
  await openChat(phone, 'Bruno');
  await expect(getBubble(phone, 'Hello!')).toBeVisible();
  await expect(getBubble(phone, 'Three')).toHaveAccessibleName(/Pending$/);
  await phone.updateDevice({ isOnline: true });

  await expect(getBubble(phone, 'Three')).toHaveAccessibleName(/Sent$/);
  const rows = await findRows<{ sequence: number; body: string }>(
    'chat.Message',
    { sender_id: ana.id },
  );
  rows.sort((left, right) => left.sequence - right.sequence);
  expect(rows.map(row => row.body)).toEqual([
    'Hi there',
    'One',
    'Two',
    'Three',
  ]);
});

test('catches up on messages that arrived while offline', async ({
  createMember,
  openPhone,
}) => {
  const ana = await createMember('Ana');
  const bruno = await createMember('Bruno');
  await startConversation(ana, bruno);
  const phone = await openPhone(ana);
  await openChat(phone, 'Bruno');
  await expect(getBubble(phone, 'Hello!')).toBeVisible();
  const bodies = ['One', 'Two', 'Three', 'Four', 'Five'];

  await phone.updateDevice({ isOnline: false });
  for (const body of bodies) {
    await sendMessage(bruno, ana, body);
  }
  await phone.updateDevice({ isOnline: true });

  for (const body of bodies) {
    await expect(getBubble(phone, body)).toBeInViewport();
  }
});

test('shows the newest message after missing more than a page', async ({
  createMember,
  openPhone,
}) => {
  const ana = await createMember('Ana');
  const bruno = await createMember('Bruno');
  await createHistory(ana, bruno, 25);
  const phone = await openPhone(ana);
  await openChat(phone, 'Bruno');
  await expect(getBubble(phone, 'Message 25')).toBeInViewport();

  await phone.updateDevice({ isOnline: false });
  for (let number = 1; number <= 65; number++) {
    await sendMessage(bruno, ana, `Missed ${number}`);
  }
  await phone.updateDevice({ isOnline: true });

  await expect(getBubble(phone, 'Missed 64')).toBeInViewport();
  await expect(getBubble(phone, 'Missed 65')).toBeInViewport();
});

test('pages history upward without moving the visible messages', async ({
  createMember,
  openPhone,
}) => {
  const ana = await createMember('Ana');
  const bruno = await createMember('Bruno');
  await createHistory(ana, bruno, 80);
  const phone = await openPhone(ana);
  const { page } = phone;
  const olderPageRoute = new Promise<{ continue(): Promise<void> }>(resolve =>
    page.route(/\/messages\?cursor=/, resolve),
  );
  const scrollUpTo = (body: string) =>
    expect(async () => {
      await page.mouse.wheel(0, -600);
      await expect(getBubble(phone, body)).toBeInViewport({ timeout: 300 });
    }).toPass({ intervals: [0] });
  await openChat(phone, 'Bruno');
  await expect(getBubble(phone, 'Message 80')).toBeInViewport();
  await getBubble(phone, 'Message 78').hover();
  await scrollUpTo('Message 31');
  const anchor = getBubble(phone, 'Message 33');
  await anchor.hover();
  const boxBefore = await anchor.boundingBox();

  await (await olderPageRoute).continue();

  await expect(getBubble(phone, 'Message 30')).toBeAttached();
  await expect.poll(() => anchor.boundingBox()).toEqual(boxBefore);
  await scrollUpTo('Hello!');
});

test('keeps the newest message above the composer', async ({
  createMember,
  openPhone,
}) => {
  const ana = await createMember('Ana');
  const bruno = await createMember('Bruno');
  await createHistory(ana, bruno, 30);
  const phone = await openPhone(ana);
  await openChat(phone, 'Bruno');
  async function expectAboveComposer(body: string) {
    await expect(async () => {
      const bubble = (await getBubble(phone, body).boundingBox())!;
      const input = (await getMessageInput(phone).boundingBox())!;
      expect(input.y - bubble.y - bubble.height).toBeGreaterThan(STATUS_HEIGHT);
    }).toPass({ timeout: 10_000 });
  }
  await expectAboveComposer('Message 30');

  const longBody = 'A long story. '.repeat(20).trim();
  await sendMessage(bruno, ana, longBody);
  await expectAboveComposer(longBody);

  await typeAndSend(phone, 'Sent at the end');
  await expectAboveComposer('Sent at the end');

  await getBubble(phone, longBody).hover();
  await phone.page.mouse.wheel(0, -900);
  await expect(getButton(phone.page, 'Go to the latest message')).toBeVisible();
  await phone.updateDevice({ isOnline: false });
  await typeAndSend(phone, 'Sent from above');
  await expectAboveComposer('Sent from above');
});

test('shows the whole introduction above a received request', async ({
  createMember,
  openPhone,
}) => {
  const ana = await createMember('Ana');
  const felipe = await createMember('Felipe', {
    interests: ['Live music', 'Tech', 'Festivals', 'Dancing', 'Street food'],
  });
  await sendMessage(
    felipe,
    ana,
    'Hi! I saw you’re into live music. Are you going to the jazz night in the park?',
  );
  const phone = await openPhone(ana);

  await openChat(phone, 'Felipe');

  await expect(
    phone.page.getByText('Live music', { exact: true }),
  ).toBeVisible();
  const list = phone.page.getByTestId('message-list');
  await expect
    .poll(() => list.evaluate(node => node.scrollHeight - node.clientHeight))
    .toBe(0);
});

test('opens the thread of a pressed notification', async ({
  createMember,
  openPhone,
}) => {
  const ana = await createMember('Ana');
  const bruno = await createMember('Bruno');
  const phone = await openPhone(ana);
  await phone.openTab('Chats');
  await expect(phone.page.getByText('Say hello to someone')).toBeVisible();
  await phone.updateDevice({ isForeground: false });
  await sendMessage(bruno, ana, 'Hello Ana');

  await phone.page.getByRole('button', { name: 'Notification' }).click();

  await expect(getBubble(phone, 'Hello Ana')).toBeVisible();
  await expect(getButton(phone.page, 'Reply')).toBeVisible();
});

test('shows another account on the same phone nothing of the first', async ({
  createMember,
  openPhone,
}) => {
  const ana = await createMember('Ana');
  const bruno = await createMember('Bruno');
  const camila = await createMember('Camila');
  await startConversation(ana, bruno);
  const phone = await openPhone(ana);
  const { page } = phone;
  await openChat(phone, 'Bruno');
  await phone.updateDevice({ isOnline: false });
  await typeAndSend(phone, 'Unsent secret');
  await getMessageInput(phone).fill('Draft secret');
  await getButton(phone.page, 'Back').click();

  await phone.openTab('Profile');
  await getButton(phone.page, 'Sign out').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Sign out/ })
    .click();
  await page.getByRole('button', { name: /Sign in/ }).click();
  await phone.updateDevice({ isOnline: true });
  await page.getByLabel('Email').fill(camila.email);
  await page.getByLabel('Password', { exact: true }).fill(camila.password);
  await getButton(phone.page, 'Sign in').click();

  await phone.openTab('Chats');
  await expect(page.getByText('Say hello to someone')).toBeVisible();
  await phone.openTab('Map');
  await openChatFromMap(phone, bruno);
  await expect(getMessageInput(phone)).toBeEmpty();
  await expect(page.getByText(/secret|Hi there/)).toHaveCount(0);
  expect(await findRows('chat.Message', { body: 'Unsent secret' })).toEqual([]);
});
