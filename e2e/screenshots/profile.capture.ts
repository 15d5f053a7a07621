import { captureScreen, getPortraitPath, test } from '../support';
import { getButton, getField, pressButton } from '../support/signUp';

test('preview and edit', async ({ createMember, openPhone }) => {
  test.slow();
  const phone = await openPhone(
    await createMember('Ana', { photoCount: 3, verified: true }),
  );
  const { page } = phone;
  await phone.openTab('Profile');
  await pressButton(page, 'Preview profile');
  await captureScreen(page, 'preview');

  await pressButton(page, 'Edit profile');
  await captureScreen(page, 'edit');
  await pressButton(page, 'Move photo 2');
  await captureScreen(page, 'edit-move-photo');
  await pressButton(page, 'Make main photo');

  for (const photoNumber of [3, 2, 1]) {
    await pressButton(page, `Remove photo ${photoNumber}`);
  }
  await phone.pickImages(getButton(page, 'Add photo'), [
    getPortraitPath('Ana'),
  ]);
  await page.getByText('Main photo').waitFor();
  await pressButton(page, 'Save');
  await captureScreen(page, 'edit-badge-warning');
  await pressButton(page, 'Keep editing');

  await pressButton(page, 'Back');
  await getButton(page, 'Keep editing').waitFor();
  await captureScreen(page, 'edit-discard');
  await pressButton(page, 'Keep editing');

  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await getField(page, 'Name').fill('A');
  await getField(page, 'Bio').fill('Coffee first. '.repeat(23));
  await pressButton(page, 'Save');
  await getField(page, 'Add your own interest').scrollIntoViewIfNeeded();
  await captureScreen(page, 'edit-invalid');
});

for (const [variant, name, bio] of [
  [
    'long',
    'Maria Eduarda de Albuquerque 🌻',
    'Sunrise runs 🏃‍♀️ and long lunches. '.repeat(8),
  ],
  [
    'right-to-left',
    'ليلى عبد الله',
    'مهندسة معمارية، جديدة في المدينة. أحب القهوة والجري.',
  ],
]) {
  test(`preview with ${variant} text`, async ({ createMember, openPhone }) => {
    const phone = await openPhone(await createMember(name, { bio }));
    await phone.openTab('Profile');
    await pressButton(phone.page, 'Preview profile');
    await captureScreen(phone.page, `preview-${variant}`);
  });
}
