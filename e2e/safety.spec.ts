import { expect, findRows, offsetPosition, test, type Phone } from './support';
import {
  addTrustedContacts,
  readComposedText,
  TRUSTED_CONTACTS,
} from './support/safety';

function formatCoordinates({ lat, lon }: { lat: number; lon: number }) {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

const safetyTest = test.extend<{ maya; phone: Phone }>({
  async maya({ createMember }, use) {
    const maya = await createMember('Maya');
    await addTrustedContacts(maya);
    await use(maya);
  },
  async phone({ maya, openPhone }, use) {
    const phone = await openPhone(maya);
    await phone.openTab('Safety');
    await expect(phone.page.getByText('Pedro')).toBeVisible();
    await use(phone);
  },
});

safetyTest('acceptance check 10: panic', async ({ maya, phone }) => {
  await phone.pressButton('Panic');

  const text = await readComposedText(phone);
  expect(text.recipients).toEqual(TRUSTED_CONTACTS.map(c => c.phoneE164));
  expect(text.link).toMatch(/\/live\/[\w-]{22}$/);
  await expect(phone.page.getByText(/Link last updated/).last()).toBeVisible();
  const [share] = (await maya.api.get('/shares')).data.results;
  expect(share).toMatchObject({ kind: 'panic', active: true });
  expect(share.remainingSeconds / 3600).toBeCloseTo(4, 1);
});

safetyTest('acceptance check 11: emergency call offline', async ({ phone }) => {
  await phone.updateDevice({ isOnline: false });
  await phone.restartApp();
  await phone.openTab('Safety');

  await phone.pressButton(/^Emergency Call/);
  await phone.pressButton('Call 190 · Brazil');

  expect((await phone.getDeviceState()).dialedNumbers).toEqual(['190']);
});

test('the emergency call works signed out and offline', async ({
  openPhone,
}) => {
  const phone = await openPhone(null, { device: { isOnline: false } });

  await phone.pressButton('Emergency call');
  await phone.pressButton('Call 190 · Brazil');

  expect((await phone.getDeviceState()).dialedNumbers).toEqual(['190']);
});

safetyTest(
  'the link of an offline panic follows the member until Stop',
  async ({ origin, page: contactPage, phone }) => {
    test.slow();
    const coordinates = contactPage.getByTestId('coordinates');
    await phone.updateDevice({ isOnline: false });
    await phone.pressButton('Panic');
    const text = await readComposedText(phone);
    expect(text.body).toContain(formatCoordinates(origin));
    await contactPage.goto(text.link);
    await expect(contactPage.locator('[data-state=waiting]')).toBeVisible();

    await phone.updateDevice({ isOnline: true });
    await expect(coordinates).toHaveText(formatCoordinates(origin), {
      timeout: 20_000,
    });
    const nextPosition = offsetPosition(origin, { north: 120 });
    await phone.updateDevice({ position: nextPosition });
    await expect(coordinates).toHaveText(formatCoordinates(nextPosition), {
      timeout: 30_000,
    });

    await phone.pressButton('Stop');
    await phone.pressButton('Stop Panic');
    await expect(contactPage.locator('[data-state=ended]')).toBeVisible({
      timeout: 20_000,
    });
    await expect(coordinates).toHaveCount(0);
  },
);

safetyTest('Cancel returns to the Security Center', async ({ phone }) => {
  await phone.pressButton('Panic');

  await phone.pressButton('Cancel');

  await expect(phone.page.getByText('Security Center')).toBeVisible();
  expect((await phone.getDeviceState()).backgroundNotice).toBeNull();
});

async function startShare(phone: Phone) {
  await phone.pressButton(/^Share Location/);
  await phone.page.getByRole('checkbox', { name: /Mum/ }).click();
  await phone.pressButton('Start and open text');
  await expect(phone.page.getByText(/Link last updated/)).toBeVisible();
}

safetyTest(
  'every tab shows a running share after a restart',
  async ({ phone }) => {
    await startShare(phone);

    await phone.restartApp();

    for (const tab of ['Map', 'Chats', 'Profile'] as const) {
      await phone.openTab(tab);
      await expect(phone.page.getByText(/^Sharing location · /)).toBeVisible();
    }
  },
);

safetyTest(
  'signing out ends a share after a warning',
  async ({ maya, phone }) => {
    await startShare(phone);
    await phone.openTab('Profile');

    await phone.pressButton('Sign out');
    const dialog = phone.page.getByRole('dialog');
    await expect(dialog.getByText(/location/)).toBeVisible();
    await dialog.getByRole('button', { name: /Sign out/ }).click();

    await expect
      .poll(() => findRows('safety.LocationShare', { user_id: maya.id }))
      .toMatchObject([{ stopped_at: expect.any(String) }]);
  },
);

safetyTest(
  'only the chosen number leaves the phone',
  async ({ maya, phone }) => {
    const phoneNumbers = [
      { label: 'home', number: '(81) 3222-1234' },
      { label: 'mobile', number: '(11) 91234-5678' },
    ];
    await phone.updateDevice({
      addressBook: [
        { id: '1', name: 'João Silva', phoneNumbers },
        {
          id: '2',
          name: 'Rui',
          phoneNumbers: [{ label: '', number: '81 99111-2222' }],
        },
      ],
    });
    await phone.pressButton(/^Manage Trusted Contacts/);
    await phone.pressButton('Choose from contacts');

    await phone.page.getByLabel('Search by name or number').fill('joao');
    await phone.pressButton(/João Silva/);
    await phone.pressButton('+55 11 91234 5678 · mobile');

    await expect
      .poll(async () => (await maya.api.get('/trusted-contacts')).data.results)
      .toMatchObject([
        ...TRUSTED_CONTACTS,
        { name: 'João Silva', phoneE164: '+5511912345678' },
      ]);
  },
);

safetyTest(
  'a typed number is read in the chosen country',
  async ({ phone }) => {
    await phone.pressButton(/^Manage Trusted Contacts/);
    await phone.pressButton('Type a number');
    await phone.page.getByLabel('Name', { exact: true }).fill('Lia');

    await phone.pressButton(/Brazil/);
    await phone.page
      .getByLabel('Search by country or code')
      .fill('united states of');
    await phone.pressButton(/United States of America/);
    await phone.page.getByLabel('Phone number').fill('011 55 11 91234-5678');
    await phone.pressButton('Add contact');

    await expect(phone.page.getByText('+55 11 91234 5678')).toBeVisible();
  },
);
