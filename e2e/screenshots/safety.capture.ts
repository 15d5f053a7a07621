import { captureScreen, expect, test } from '../support';
import { addTrustedContacts, TRUSTED_CONTACTS } from '../support/safety';

test('first visit', async ({ createMember, openPhone }) => {
  const phone = await openPhone(await createMember('Maya'), {
    device: { permissions: { location: 'blocked', contacts: 'requestable' } },
  });
  const { page } = phone;
  await phone.openTab('Safety');
  await captureScreen(page, 'center-empty-denied');
  await phone.pressButton(/^Share Location/);
  await captureScreen(page, 'share-empty');
  await phone.pressButton('Back');
  await phone.pressButton(/^Manage Trusted Contacts/);
  await captureScreen(page, 'contacts-empty');
  await phone.pressButton('Choose from contacts');
  await captureScreen(page, 'picker-permission');
  await phone.pressButton('Continue');
  await captureScreen(page, 'picker');
  await page.getByLabel('Search by name or number').fill('zzz');
  await captureScreen(page, 'picker-no-match');
  await phone.pressButton('Type a number');
  await page.getByLabel('Phone number').fill('9876');
  await phone.pressButton('Add contact');
  await captureScreen(page, 'typed-contact-errors');
  await phone.pressButton(/Brazil/);
  await captureScreen(page, 'typed-contact-country');
});

test('emergency call', async ({ createMember, openPhone }) => {
  const phone = await openPhone(await createMember('Maya'), {
    device: { region: 'GB', hasDialer: false },
  });
  await phone.openTab('Safety');
  await phone.pressButton(/^Emergency Call/);
  await captureScreen(phone.page, 'call-traveller');
  await phone.pressButton('Call 190 · Brazil');
  await captureScreen(phone.page, 'call-no-dialer');
});

test('sharing', async ({ createMember, openPhone }) => {
  const maya = await createMember('Maya');
  await addTrustedContacts(maya, [
    ...TRUSTED_CONTACTS,
    { name: 'ليلى', phoneE164: '+971501234567' },
    { name: 'Maximiliana Albuquerque-Souza 🌻', phoneE164: '+351912345678' },
  ]);
  const phone = await openPhone(maya);
  const { page } = phone;
  await phone.openTab('Safety');
  await phone.pressButton(/^Manage Trusted Contacts, 4/);
  await captureScreen(page, 'contacts');
  await phone.pressButton('Back');
  await phone.pressButton(/^Share Location/);
  await page.getByRole('checkbox', { name: /Mum/ }).click();
  await captureScreen(page, 'share');
  await phone.pressButton('Start and open text');
  await expect(page.getByText(/Link last updated/)).toBeVisible();
  await captureScreen(page, 'center-sharing');
  await phone.openTab('Chats');
  await captureScreen(page, 'share-strip');
  await phone.openTab('Safety');
  await phone.updateDevice({ isOnline: false });
  await phone.pressButton('Stop');
  await captureScreen(page, 'share-stopped');
  await phone.pressButton('Not now');
  await captureScreen(page, 'center-stop-offline');
});

test('panic', async ({ createMember, openPhone }) => {
  const maya = await createMember('Maya');
  await addTrustedContacts(maya);
  const phone = await openPhone(maya);
  const { page } = phone;
  await phone.openTab('Safety');
  await expect(page.getByText('Pedro')).toBeVisible();
  await captureScreen(page, 'center');
  await phone.updateDevice({ isOnline: false });
  await page.clock.setFixedTime(Date.now());
  await phone.pressButton('Panic');
  await captureScreen(page, 'panic-countdown');
  await page.clock.setFixedTime(Date.now() + 10_000);
  await expect(page.getByText('Make sure your text was sent')).toBeVisible();
  await captureScreen(page, 'panic-offline');
});

test('large text', async ({ createMember, openPhone }) => {
  const phone = await openPhone(await createMember('Maya'), { textScale: 2 });
  await phone.openTab('Safety');
  await captureScreen(phone.page, 'center-large-text');
});
