import {
  API_URL,
  captureScreen,
  createAccount,
  getPortraitPath,
  test,
} from '../support';
import {
  fillBirthDate,
  getButton,
  getField,
  pressButton,
  submitBirthDate,
  waitForHeading,
} from '../support/signUp';

test('setup', async ({ openPhone }) => {
  test.slow();
  const phone = await openPhone(await createAccount(), {
    device: { locale: 'pt-BR', permissions: { location: 'requestable' } },
  });
  const { page } = phone;
  const addPhoto = (photoNumber: number) =>
    phone.pickImages(getButton(page, 'Add photo'), [
      getPortraitPath('Camila', photoNumber),
    ]);

  await pressButton(page, 'Continue');
  await captureScreen(page, '1-birth-date-invalid');
  await fillBirthDate(page, 28);
  await captureScreen(page, '1-birth-date');
  await pressButton(page, 'Continue');
  await captureScreen(page, '1-birth-date-confirmation');
  await pressButton(page, 'Yes, I’m 28');

  await getField(page, 'Name').fill('Camila');
  await captureScreen(page, '2-name');
  await pressButton(page, 'Continue');

  await waitForHeading(page, 'Add your photos');
  await captureScreen(page, '3-photos-empty');
  await addPhoto(1);
  await page.getByText('Main photo').waitFor();
  await page.route(`${API_URL}/uploads`, route => route.abort());
  await addPhoto(2);
  await page.getByText('Upload failed').waitFor();
  await page.route(`${API_URL}/uploads`, () => {});
  await addPhoto(3);
  await captureScreen(page, '3-photos');
  await pressButton(page, 'Remove photo 3');
  await page.unroute(`${API_URL}/uploads`);
  await pressButton(page, 'Retry photo 2');
  await getButton(page, 'Move photo 2').waitFor();
  await pressButton(page, 'Continue');

  await getField(page, 'Bio').fill(
    'Illustrator. Ask me where the best tapioca is.',
  );
  await captureScreen(page, '4-bio');
  await pressButton(page, 'Continue');

  await getField(page, 'Add your own interest').fill('Forró');
  await pressButton(page, 'Add interest');
  await page.getByRole('checkbox', { name: 'Street food' }).click();
  await captureScreen(page, '5-interests');
  await pressButton(page, 'Continue');

  await waitForHeading(page, 'See who’s nearby');
  await captureScreen(page, '6-location');
});

test('birth date with large text', async ({ openPhone }) => {
  const { page } = await openPhone(await createAccount(), { textScale: 2 });
  await fillBirthDate(page, 17);
  await captureScreen(page, 'birth-date-large-text');
});

test('under 18', async ({ openPhone }) => {
  const { page } = await openPhone(await createAccount());
  await submitBirthDate(page, 17);
  await waitForHeading(page, 'Nearish is for adults only');
  await captureScreen(page, 'under-18');
});
