import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildLocalImage } from '../../../dev/gateways';
import { buildMe, renderScreen, server } from '../../../dev/testing';
import { fillField, pressButton } from '../../../dev/testing/forms';
import type { Me } from '../../api/types';
import { EditProfileScreen } from './EditProfileScreen';

const PHOTOS = ['a', 'b', 'c'].map(id => ({
  id,
  url: `https://api.nearish.test/${id}.jpg`,
  thumbUrl: `https://api.nearish.test/${id}-thumb.jpg`,
}));
const VERIFIED: Partial<Me> = {
  verificationStatus: 'verified',
  reviewedPhotoIds: ['a'],
};

function renderEditProfile(me: Partial<Me> = {}) {
  server.onPost('/uploads').reply(201, { id: 'upload-1' });
  server.onPut('/me/profile').reply(200, buildMe({ displayName: 'Maya Lin' }));
  return renderScreen(EditProfileScreen, { me: { photos: PHOTOS, ...me } });
}

async function saveProfile() {
  await pressButton('Save');
  await screen.findByText('Profile saved.');
  return JSON.parse(server.history.put[0].data);
}

async function toggleInterest(name: string): Promise<void> {
  await act(async () =>
    fireEvent.press(screen.getByRole('checkbox', { name })),
  );
}

test('stores the saved profile and closes without a question', async () => {
  const { account, navigation } = await renderEditProfile();
  await fillField('Name', 'Maya Lin');

  await saveProfile();

  expect(account.me.get().displayName).toBe('Maya Lin');
  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Tabs'));
});

test('keeps the input when saving fails', async () => {
  await renderEditProfile();
  server.onPut('/me/profile').networkError();
  await fillField('Bio', 'Tapioca critic.');

  await pressButton('Save');

  expect(await screen.findByText(/Can’t reach Nearish/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Tapioca critic.');
});

test('explains an invalid field without a request', async () => {
  await renderEditProfile();
  await fillField('Bio', 'a'.repeat(301));

  await pressButton('Save');

  expect(
    screen.getByText('Keep your bio to 300 characters.'),
  ).toBeOnTheScreen();
  expect(server.history.put).toEqual([]);
});

test('saves new and saved photos in the chosen order', async () => {
  const { device } = await renderEditProfile();
  device.update({ nextImages: [buildLocalImage()] });
  await pressButton('Add photo');

  await pressButton('Move photo 4');
  await pressButton('Move to position 2');

  expect((await saveProfile()).photoIds).toEqual(['a', 'upload-1', 'b', 'c']);
});

test('offers no fifth photo', async () => {
  const { device } = await renderEditProfile();
  device.update({
    nextImages: [buildLocalImage('1.jpg'), buildLocalImage('2.jpg')],
  });

  await pressButton('Add photo');

  expect(screen.getAllByRole('button', { name: /^Remove photo/ })).toHaveLength(
    4,
  );
  expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
});

describe('interests', () => {
  test('refuses one that differs only in case and accents', async () => {
    await renderEditProfile({ interests: ['Forró'] });
    await fillField('Add your own interest', 'FORRO');

    await pressButton('Add interest');

    expect(screen.getByText('You’ve already added this.')).toBeOnTheScreen();
  });

  test('removes one through the suggestion that it matches', async () => {
    await renderEditProfile({ interests: ['coffee', 'Art'] });

    await toggleInterest('Coffee');

    expect((await saveProfile()).interests).toEqual(['Art']);
  });

  test('explains the limit of five', async () => {
    await renderEditProfile({
      interests: ['Gym', 'Art', 'Books', 'Travel', 'Chess'],
    });

    await toggleInterest('Coffee');

    expect(screen.getByText(/Remove one to add another/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Coffee' })).not.toBeChecked();
  });
});

describe('leaving', () => {
  test('needs no question without edits', async () => {
    const { navigation } = await renderEditProfile();

    await pressButton('Back');

    expect(navigation.getCurrentRoute()?.name).toBe('Tabs');
  });

  test('keeps the edits when the member declines', async () => {
    await renderEditProfile();
    await fillField('Name', 'Maya Lin');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya Lin');
  });

  test('deletes the picked files when the member discards', async () => {
    const { device, navigation } = await renderEditProfile();
    device.update({ nextImages: [buildLocalImage()] });
    await pressButton('Add photo');

    await pressButton('Back');
    await pressButton('Discard changes');

    expect(navigation.getCurrentRoute()?.name).toBe('Tabs');
    expect(device.getState().deletedImages).toEqual([buildLocalImage()]);
  });
});

describe('the verified badge', () => {
  test('asks before the last reviewed photo is removed', async () => {
    await renderEditProfile(VERIFIED);
    await pressButton('Remove photo 1');

    await pressButton('Save');

    expect(screen.getByText('Lose your verified badge?')).toBeOnTheScreen();
    expect(server.history.put).toEqual([]);
  });

  test('needs no question while a reviewed photo stays', async () => {
    await renderEditProfile(VERIFIED);

    await pressButton('Remove photo 2');

    expect((await saveProfile()).photoIds).toEqual(['a', 'c']);
  });
});
