import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { useContext } from 'react';
import { Text } from 'react-native';

import { buildLocalImage, createFakeDevice } from '../../dev/gateways';
import {
  buildMe,
  closeRuntime,
  getAccount,
  launchRuntime,
  launchSignedIn,
  server,
} from '../../dev/testing';
import {
  buildValidationError,
  fillField,
  pressButton,
} from '../../dev/testing/forms';
import type { Me } from '../api/types';
import { Providers } from '../app/Providers';
import { AccountContext } from '../context/AccountContext';
import { useIsOnboardingComplete } from '../features/profile/hooks/useIsOnboardingComplete';
import type { Runtime } from '../session/runtime';
import { OnboardingNavigator } from './OnboardingNavigator';

const WITHOUT_PROFILE = {
  hasProfile: false,
  displayName: '',
  bio: '',
  interests: [],
  photos: [],
};
const WITHOUT_BIRTH_DATE = { ...WITHOUT_PROFILE, birthDate: null, age: null };

function SignedInRoot() {
  return useIsOnboardingComplete() ? <Text>Map</Text> : <OnboardingNavigator />;
}

function Root() {
  return useContext(AccountContext) ? <SignedInRoot /> : <Text>Welcome</Text>;
}

function renderRoot(runtime: Runtime): void {
  render(
    <Providers runtime={runtime}>
      <NavigationContainer>
        <Root />
      </NavigationContainer>
    </Providers>,
  );
}

async function renderSetup(me: Partial<Me>, device = createFakeDevice()) {
  const { runtime } = await launchSignedIn({ me, device });
  server.onPost('/uploads').reply(201, { id: 'upload-1' });
  server.onPut('/me/profile').reply(200, buildMe());
  renderRoot(runtime);
  return { runtime, device };
}

async function restartApp({
  runtime,
  device,
}: Awaited<ReturnType<typeof renderSetup>>) {
  screen.unmount();
  closeRuntime(runtime);
  server.onGet('/me').networkError();
  renderRoot(await launchRuntime(device));
}

async function enterBirthDate(age: number): Promise<void> {
  await fillField('Day', '1');
  await fillField('Month', '1');
  await fillField('Year', String(new Date().getFullYear() - age));
  await pressButton('Continue');
}

async function openPhotosStep(device = createFakeDevice()) {
  const setup = await renderSetup(WITHOUT_PROFILE, device);
  await fillField('Name', 'Maya');
  await pressButton('Continue');
  device.update({ nextImages: [buildLocalImage()] });
  return setup;
}

async function openInterestsStep(device?: ReturnType<typeof createFakeDevice>) {
  const setup = await openPhotosStep(device);
  await pressButton('Add photo');
  await pressButton('Continue');
  await pressButton('Skip for now');
  return setup;
}

function expectHeading(name: string): void {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

describe('birth date', () => {
  test('orders the fields as the locale does', async () => {
    await renderSetup(
      WITHOUT_BIRTH_DATE,
      createFakeDevice({ locale: 'ja-JP' }),
    );

    const fields = screen.getAllByLabelText(/^(Day|Month|Year)$/);

    expect(fields.map(field => field.props.placeholder)).toEqual([
      'YYYY',
      'MM',
      'DD',
    ]);
  });

  test('explains an impossible date', async () => {
    await renderSetup(WITHOUT_BIRTH_DATE);

    await enterBirthDate(-1);

    expect(screen.getByText('That date is in the future.')).toBeOnTheScreen();
  });

  test('sends nothing until the age is confirmed', async () => {
    await renderSetup(WITHOUT_BIRTH_DATE);
    await enterBirthDate(17);

    await pressButton('Change date');

    expect(server.history.put).toEqual([]);
  });

  test('sends the confirmed date with the time zone', async () => {
    await renderSetup(WITHOUT_BIRTH_DATE);
    server.onPut('/me/birth-date').reply(200, buildMe(WITHOUT_PROFILE));
    await enterBirthDate(28);

    await pressButton('Yes, I’m 28');

    expect(JSON.parse(server.history.put[0].data)).toEqual({
      birthDate: `${new Date().getFullYear() - 28}-01-01`,
      timeZone: 'America/Recife',
    });
    expect(await screen.findByText('What’s your name?')).toBeOnTheScreen();
  });

  test('blocks setup under 18', async () => {
    await renderSetup(WITHOUT_BIRTH_DATE);
    server.onPut('/me/birth-date').reply(403, { code: 'account_ineligible' });
    await enterBirthDate(17);

    await pressButton('Yes, I’m 17');

    expectHeading('Nearish is for adults only');
  });

  test('offers to sign out from the first step', async () => {
    await renderSetup(WITHOUT_BIRTH_DATE);
    server.onPost('/auth/logout').reply(204);

    await pressButton('Back');
    await pressButton('Sign out');

    expect(screen.getByText('Welcome')).toBeOnTheScreen();
  });
});

describe('name', () => {
  test('explains a short name until it is edited', async () => {
    await renderSetup(WITHOUT_PROFILE);
    await fillField('Name', 'M');
    await pressButton('Continue');
    expect(screen.getByText(/at least 2 characters/)).toBeOnTheScreen();

    await fillField('Name', 'Ma');

    expect(screen.queryByText(/at least 2 characters/)).toBeNull();
  });
});

describe('photos', () => {
  test('requires one photo', async () => {
    await openPhotosStep();

    await pressButton('Continue');

    expect(screen.getByText('Add at least one photo.')).toBeOnTheScreen();
  });

  test('stays on the step while an upload has failed', async () => {
    await openPhotosStep();
    server.onPost('/uploads').networkError();
    await pressButton('Add photo');

    await pressButton('Continue');

    expect(screen.getByText(/Retry or remove the photo/)).toBeOnTheScreen();
  });

  test('retries a failed upload', async () => {
    await openPhotosStep();
    server.onPost('/uploads').networkError();
    await pressButton('Add photo');
    server.onPost('/uploads').reply(201, { id: 'upload-1' });

    await pressButton('Retry photo 1');

    expect(screen.getByText('Main photo')).toBeOnTheScreen();
  });

  test('explains an unsupported image and offers no retry', async () => {
    await openPhotosStep();
    server.onPost('/uploads').reply(400, { code: 'image_unsupported' });

    await pressButton('Add photo');

    expect(screen.getByText('Choose a JPEG or PNG image.')).toBeOnTheScreen();
    expect(screen.queryByText('Retry')).toBeNull();
  });

  test('refuses an image over 10 MB without uploading it', async () => {
    const { device } = await openPhotosStep();
    device.update({
      nextImages: [{ ...buildLocalImage(), sizeBytes: 11_000_000 }],
    });

    await pressButton('Add photo');

    expect(screen.getByText(/over 10 MB/)).toBeOnTheScreen();
    expect(server.history.post).toEqual([]);
  });
});

describe('saving', () => {
  test('includes an interest that was typed but not added', async () => {
    await openInterestsStep();
    await fillField('Add your own interest', ' Forró ');

    await pressButton('Continue');

    expect(JSON.parse(server.history.put[0].data)).toEqual({
      displayName: 'Maya',
      bio: '',
      interests: ['Forró'],
      photoIds: ['upload-1'],
    });
  });

  test('returns to the step whose field the server refused', async () => {
    await openInterestsStep();
    server
      .onPut('/me/profile')
      .reply(400, buildValidationError({ displayName: 'invalid_characters' }));

    await pressButton('Continue');

    expect(
      await screen.findByText(/characters that can’t be used/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya');
  });

  test('stays on the step after a network error', async () => {
    await openInterestsStep();
    server.onPut('/me/profile').networkError();

    await pressButton('Continue');

    expect(await screen.findByText(/Can’t reach Nearish/)).toBeOnTheScreen();
    expectHeading('What are you into?');
  });
});

describe('location', () => {
  test.each(['granted', 'blocked'] as const)(
    'explains before the prompt, and opens the map once it is %s',
    async promptAnswer => {
      const device = createFakeDevice({
        permissions: { location: 'requestable' },
        promptAnswer,
      });
      await openInterestsStep(device);
      await pressButton('Continue');
      await screen.findByText('Your phone will ask for permission next.');
      expect(device.getState().promptedPermissions).toEqual([]);

      await pressButton('Continue');

      expect(device.getState().promptedPermissions).toEqual(['location']);
      expect(screen.getByText('Map')).toBeOnTheScreen();
    },
  );
});

describe('after a restart', () => {
  test('resumes at the same step, with the earlier answers behind Back', async () => {
    const setup = await openPhotosStep();
    await pressButton('Add photo');

    await restartApp(setup);

    expect(await screen.findByText('Main photo')).toBeOnTheScreen();
    await pressButton('Back');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya');
  });

  test('sends the saved photo, not its deleted file, when saving again', async () => {
    const setup = await openInterestsStep();
    await pressButton('Continue');
    await screen.findByText('See who’s nearby');
    await restartApp(setup);

    await pressButton('Back');
    await pressButton('Continue');

    expect(JSON.parse(server.history.put[1].data).photoIds).toEqual([
      'photo-1',
    ]);
  });

  test('resumes at the location step once the profile is saved', async () => {
    const setup = await openInterestsStep();
    await pressButton('Continue');
    await screen.findByText('See who’s nearby');

    await restartApp(setup);

    expectHeading('See who’s nearby');
  });
});

test('skips setup for a member with a profile', async () => {
  await renderSetup({});

  expect(screen.getByText('Map')).toBeOnTheScreen();
});

test('ends setup when the profile was finished on another device', async () => {
  const { runtime } = await openPhotosStep();

  await act(async () => getAccount(runtime).setMe(buildMe()));

  expect(screen.getByText('Map')).toBeOnTheScreen();
});

test('blocks a member with a profile who became ineligible', async () => {
  await renderSetup({ status: 'ineligible' });

  expectHeading('Nearish is for adults only');
});
