import {
  API_URL,
  captureScreen,
  DEMO_NAMES,
  expect,
  sendMessage,
  test,
  updateRows,
  type Member,
} from '../support';
import {
  getBubble,
  getChatRow,
  getMessageInput,
  openChat,
  openChatFromMap,
  startConversation,
  typeAndSend,
} from '../support/chat';

const LONG_NAME = 'Maximiliana Albuquerque Santos';
const LONG_BIO = 'Architect by day, and a very slow surfer on weekends. '
  .repeat(6)
  .slice(0, 300);
const DAY_MINUTES = 24 * 60;

/** Each line is the sender, the body and its age in minutes. */
async function seedThread(
  [first, second]: [Member, Member],
  lines: [Member, string, number][],
): Promise<void> {
  for (const [sender, body, ageMinutes] of lines) {
    const recipient = sender === first ? second : first;
    const { messageId } = await sendMessage(sender, recipient, body);
    const sentAt = new Date(Date.now() - ageMinutes * 60_000).toISOString();
    await updateRows('chat.Message', { id: messageId }, { sent_at: sentAt });
  }
}

test('list and threads', async ({ createMember, openPhone }) => {
  const maya = await createMember('Maya', {
    interests: ['Coffee', 'Live music'],
  });
  const ana = await createMember('Ana', { verified: true });
  const bruno = await createMember('Bruno');
  const camila = await createMember('Camila', { verified: true });
  const diego = await createMember('Diego');
  const felipe = await createMember('Felipe', { verified: true });
  const gabriela = await createMember('Gabriela');
  await seedThread(
    [maya, ana],
    [
      [
        maya,
        'Hi Ana! The best coffee here is at the tiny place by the bridge.',
        DAY_MINUTES,
      ],
      [ana, 'I run past it every day!', DAY_MINUTES - 7],
      [
        ana,
        'Show me what to order? I still only know two words for coffee',
        DAY_MINUTES - 8,
      ],
      [maya, 'Morning! Free in half an hour?', 22],
      [maya, 'I’ll grab a table outside', 21],
      [ana, 'Perfect. Five minutes away, green T-shirt, very out of breath', 2],
    ],
  );
  await seedThread(
    [maya, bruno],
    [
      [maya, 'Do you climb?', 90],
      [bruno, 'Most days!', 10],
      [bruno, 'Climbing gym at 7? I can book it', 9],
    ],
  );
  await seedThread(
    [maya, camila],
    [
      [camila, 'Flying home tonight', 3 * DAY_MINUTES],
      [maya, 'Safe flight! Tell me how it goes', 3 * DAY_MINUTES - 1],
    ],
  );
  await seedThread(
    [maya, diego],
    [[maya, 'Hey Diego! Which beach is kind to beginners?', DAY_MINUTES]],
  );
  await sendMessage(gabriela, maya, 'Any tips for a first visit to Recife?');
  await sendMessage(
    felipe,
    maya,
    'Hi Maya! I saw you’re into live music. Are you going to the jazz night in the park?',
  );
  await updateRows(
    'chat.Participant',
    { user_id: maya.id, peer_id__in: [ana.id, camila.id] },
    { unread_count: 0, peer_read_sequence: 5 },
  );
  const phone = await openPhone(maya);
  const { page } = phone;
  const goBack = () => page.getByRole('button', { name: 'Back' }).click();

  await phone.openTab('Chats');
  await expect(getChatRow(phone, 'Ana')).toBeVisible();
  await captureScreen(page, 'list');

  await openChat(phone, 'Felipe');
  await captureScreen(page, 'request-received');
  await page.getByRole('button', { name: 'Chat options' }).click();
  await captureScreen(page, 'menu');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await goBack();

  await openChat(phone, 'Diego');
  await captureScreen(page, 'request-sent');
  await goBack();

  await openChat(phone, 'Ana');
  await expect(getBubble(phone, 'I run past it every day!')).toBeVisible();
  await captureScreen(page, 'thread');
  await getBubble(phone, 'I’ll grab a table outside').click({ delay: 800 });
  await captureScreen(page, 'message-menu');
  await page.getByRole('button', { name: 'Copy' }).click();
  await expect(page.getByText('Copied')).toBeVisible();
  await expect(page.getByText('Copied')).toBeHidden();
  await phone.updateDevice({ isOnline: false });
  await typeAndSend(phone, 'Ordering yours now');
  await getMessageInput(phone).fill('Flat white, right?');
  await captureScreen(page, 'thread-offline');
  await getBubble(phone, 'Ordering yours now').click({ delay: 800 });
  await captureScreen(page, 'pending-message-menu');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await goBack();
  await captureScreen(page, 'list-offline');

  await ana.api.post('/blocks', { userId: maya.id });
  await openChat(phone, 'Ana');
  await phone.updateDevice({ isOnline: true });
  await expect(page.getByText('This chat is no longer')).toBeVisible();
  await captureScreen(page, 'thread-unavailable');
});

test('empty, loading and failed', async ({ createMember, openPhone }) => {
  const maya = await createMember('Maya');
  const bruno = await createMember('Bruno');
  const phone = await openPhone(maya, { device: { isOnline: false } });
  const { page } = phone;

  await phone.openTab('Chats');
  await expect(page.getByText('Couldn’t load your chats')).toBeVisible();
  await captureScreen(page, 'list-failed');
  await phone.control('emitNotificationPress', {
    screen: 'chat',
    accountId: maya.id,
    userId: bruno.id,
  });
  await expect(page.getByText('Couldn’t open this chat')).toBeVisible();
  await captureScreen(page, 'thread-failed');

  await page.route(`${API_URL}/conversations`, () => {});
  await phone.updateDevice({ isOnline: true });
  await phone.restartApp();
  await phone.openTab('Chats');
  await captureScreen(page, 'list-loading');

  await page.unrouteAll();
  await phone.updateDevice({ isOnline: false });
  await startConversation(maya, bruno);
  await phone.updateDevice({ isOnline: true });
  await phone.restartApp();
  await page.route(`${API_URL}/conversations/*/messages*`, () => {});
  await openChat(phone, 'Bruno');
  await captureScreen(page, 'thread-loading');

  await page.unrouteAll();
  await phone.restartApp();
  await phone.openTab('Chats');
  await maya.api.post('/blocks', { userId: bruno.id });
  await expect(page.getByText('Say hello to someone')).toBeVisible();
  await captureScreen(page, 'list-empty');
});

test('first message and limits', async ({ createMember, openPhone }) => {
  const maya = await createMember('Maya');
  const recipient = await createMember(LONG_NAME, {
    bio: LONG_BIO,
    interests: ['Street food', 'Festivals', 'Networking', 'Cinema', 'Books'],
    verified: true,
  });
  for (const name of DEMO_NAMES.slice(0, 20)) {
    const member = await createMember(name, { position: null });
    await sendMessage(maya, member, 'Hello!');
  }
  const phone = await openPhone(maya, {
    device: { permissions: { notifications: 'requestable' } },
  });
  const { page } = phone;

  await openChatFromMap(phone, recipient);
  await captureScreen(page, 'thread-new');
  await getMessageInput(phone).fill('A very long hello. '.repeat(54));
  await captureScreen(page, 'thread-too-long');
  await typeAndSend(phone, 'Is the street food market open tonight? 🌮');
  await captureScreen(page, 'notification-prompt');
  await page.getByRole('button', { name: 'Not now' }).click();
  await expect(page.getByText('Not sent', { exact: true })).toBeVisible();
  await captureScreen(page, 'thread-request-limit');

  await phone.restartApp();
  await phone.openTab('Chats');
  await expect(getChatRow(phone, LONG_NAME)).toBeVisible();
  await captureScreen(page, 'list-not-sent');
  await phone.openTab('Profile');
  await page.getByRole('switch', { name: 'Requests' }).hover();
  await captureScreen(page, 'notification-settings');
});

test('many requests and large text', async ({ createMember, openPhone }) => {
  const maya = await createMember('Maya');
  for (const name of [...DEMO_NAMES.slice(0, 10), LONG_NAME]) {
    const sender = await createMember(name, { position: null });
    await sendMessage(sender, maya, 'Are you at the festival too? 🎶🎉');
  }
  const layla = await createMember('ليلى');
  await seedThread(
    [maya, layla],
    [
      [maya, 'Welcome to Recife! 🌴', 400 * DAY_MINUTES],
      [layla, 'شكراً! هل تعرفين مقهى جيداً قريباً من هنا؟', 30],
    ],
  );
  const phone = await openPhone(maya);
  await phone.openTab('Chats');
  const seeAll = phone.page.getByRole('button', { name: /^See all/ });
  await expect(seeAll).toBeVisible();
  await captureScreen(phone.page, 'list-many-requests');
  await seeAll.click();
  await captureScreen(phone.page, 'requests');

  const largePhone = await openPhone(maya, { textScale: 2 });
  await largePhone.openTab('Chats');
  await captureScreen(largePhone.page, 'large-text-list');
  await openChat(largePhone, 'ليلى');
  await captureScreen(largePhone.page, 'large-text-thread');
  await largePhone.page.getByRole('button', { name: 'Back' }).click();
  await openChat(largePhone, LONG_NAME);
  await captureScreen(largePhone.page, 'large-text-request');
});
