import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';

import {
  buildMe,
  getRequestBodies,
  launchSignedIn,
  server,
} from '../../../../dev/testing';
import { fakeSocket } from '../../../../dev/testing/fakeSocket';
import {
  buildReport,
  buildWarning,
  serveList,
} from '../../../../dev/testing/reports';
import { Providers } from '../../../app/Providers';
import { navigationRef } from '../../../navigation/navigationRef';
import { ModerationNotice } from './ModerationNotice';

const Stack = createNativeStackNavigator();
const ROUTE_NAMES = ['Map', 'Safety', 'Panic', 'CommunityRules', 'ReportCases'];
const WARNING_TITLE = 'A warning from our team';
const ACKNOWLEDGE_PATH = '/warnings/warning-1/acknowledge';
const CLOSED_REPORT = buildReport({
  state: 'actioned',
  closedAt: '2026-05-05T12:00:00Z',
});

async function waitForQueries({ queryClient }) {
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  // TanStack Query notifies its observers in a later task.
  await act(() => new Promise(resolve => setTimeout(resolve)));
}

async function renderNotice({ warnings = [], reports = [] } = {}) {
  serveList('/warnings', warnings);
  serveList('/reports', reports);
  const signedIn = await launchSignedIn();
  render(
    <Providers runtime={signedIn.runtime}>
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator>
          {ROUTE_NAMES.map(name => (
            <Stack.Screen key={name} name={name} children={() => null} />
          ))}
        </Stack.Navigator>
        <ModerationNotice />
      </NavigationContainer>
    </Providers>,
  );
  await waitForQueries(signedIn.account);
  return signedIn;
}

function emitEvent(name = 'account:update') {
  return act(async () => fakeSocket.emit(name, {}));
}

test.each(['account:update', 'connect', 'sync:required'])(
  'shows a new warning after %s',
  async eventName => {
    await renderNotice();
    serveList('/warnings', [buildWarning()]);

    await emitEvent(eventName);

    expect(
      await screen.findByText('Treat people with respect.'),
    ).toBeOnTheScreen();
  },
);

test.each(['Safety', 'Panic'])('never covers %s', async routeName => {
  await renderNotice({ warnings: [buildWarning()] });

  act(() => navigationRef.navigate(routeName));
  expect(screen.queryByText(WARNING_TITLE)).toBeNull();
  act(() => navigationRef.goBack());

  expect(screen.getByText(WARNING_TITLE)).toBeOnTheScreen();
});

test('acknowledges one warning at a time', async () => {
  server.onPost(ACKNOWLEDGE_PATH).reply(204);
  await renderNotice({
    warnings: [
      buildWarning(),
      buildWarning({ id: 'warning-2', kind: 'photo_removed' }),
    ],
  });

  fireEvent.press(screen.getByText('I understand'));

  expect(screen.getByText('We removed one of your photos')).toBeOnTheScreen();
  await waitFor(() => expect(server.history.post).toHaveLength(1));
});

test('repeats an acknowledgement that did not reach the server', async () => {
  server.onPost(ACKNOWLEDGE_PATH).networkError();
  await renderNotice({ warnings: [buildWarning()] });
  fireEvent.press(screen.getByText('I understand'));

  await emitEvent('connect');

  await waitFor(() =>
    expect(getRequestBodies('post', ACKNOWLEDGE_PATH)).toHaveLength(2),
  );
  expect(screen.queryByText(WARNING_TITLE)).toBeNull();
});

test('announces a closed case once', async () => {
  const { account } = await renderNotice({ reports: [buildReport()] });
  serveList('/reports', [CLOSED_REPORT]);
  await emitEvent();
  await screen.findByText('Case 7KQ2-XW4M is closed');

  fireEvent.press(screen.getByText('Got it'));
  await emitEvent();
  await waitForQueries(account);

  expect(screen.queryByText('Case 7KQ2-XW4M is closed')).toBeNull();
});

test('announces a case that closed while the member was signed out', async () => {
  await renderNotice({ reports: [CLOSED_REPORT] });

  expect(screen.getByText('Case 7KQ2-XW4M is closed')).toBeOnTheScreen();
});

test('refreshes the verification status after a decision', async () => {
  const { account } = await renderNotice();
  server.onGet('/me').reply(200, buildMe({ verificationStatus: 'verified' }));

  await emitEvent();

  await waitFor(() =>
    expect(account.me.get().verificationStatus).toBe('verified'),
  );
});
