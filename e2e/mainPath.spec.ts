import { expect, offsetPosition, test } from './support';
import { getBubble, typeAndSend } from './support/chat';
import { getPin, REFRESH_TIMEOUT } from './support/discovery';
import { completeSetup, pressButton, registerAccount } from './support/signUp';

test('two new members find each other on the map and hold a conversation', async ({
  origin,
  openPhone,
}) => {
  test.slow();
  async function signUpVisibleMember(name: string, northMeters: number) {
    const phone = await openPhone(null, {
      device: {
        position: offsetPosition(origin, { north: northMeters }),
        permissions: { location: 'requestable' },
      },
    });
    await registerAccount(phone);
    await completeSetup(phone, name);
    await pressButton(phone.page, 'Go visible');
    await pressButton(phone.page, 'Not now');
    return phone;
  }
  const [ana, bruno] = await Promise.all([
    signUpVisibleMember('Ana', 0),
    signUpVisibleMember('Bruno', 120),
  ]);
  await expect(getPin(bruno.page, 'Ana')).toBeVisible(REFRESH_TIMEOUT);

  await getPin(ana.page, 'Bruno').click(REFRESH_TIMEOUT);
  await pressButton(ana.page, 'Message');
  await typeAndSend(ana, 'Coffee in the park later?');
  await expect(ana.page.getByText('Wait for a reply')).toBeVisible();

  await bruno.openTab('Chats');
  await bruno.page.getByRole('button', { name: /^Ana/ }).click();
  await expect(getBubble(bruno, 'Coffee in the park later?')).toBeVisible();
  await pressButton(bruno.page, 'Reply');
  await typeAndSend(bruno, 'Yes! At five?');

  await expect(getBubble(ana, 'Yes! At five?')).toBeVisible();
  await typeAndSend(ana, 'See you there.');
  await expect(getBubble(bruno, 'See you there.')).toBeVisible();
});
