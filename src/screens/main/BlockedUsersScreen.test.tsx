import { screen } from '@testing-library/react-native';

import { renderScreen, server } from '../../../dev/testing';
import { advanceSeconds } from '../../../dev/testing/discovery';
import { pressButton } from '../../../dev/testing/forms';
import type { BlockedUser } from '../../api/blocks';
import { BlockedUsersScreen } from './BlockedUsersScreen';

const BRUNO = {
  userId: 'user-bruno',
  displayName: 'Bruno',
  createdAt: '2026-03-14T12:00:00Z',
};

beforeEach(() => jest.useFakeTimers());

function serveBlocks(results: BlockedUser[]) {
  server.onGet('/blocks').reply(200, { results, nextCursor: null });
}

async function renderBlocks() {
  await renderScreen(BlockedUsersScreen);
  await advanceSeconds(2);
}

async function unblockBruno() {
  await pressButton('Unblock Bruno');
  await pressButton('Unblock');
  await advanceSeconds(1);
}

test('loading', async () => {
  server.onGet('/blocks').reply(() => new Promise(() => {}));

  await renderBlocks();

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('server error', async () => {
  server.onGet('/blocks').reply(500, { code: 'server_error' });

  await renderBlocks();

  expect(screen.getByText('Couldn’t load blocked users')).toBeOnTheScreen();
});

test('labels a member whose name is unknown', async () => {
  serveBlocks([{ ...BRUNO, displayName: null }]);

  await renderBlocks();

  expect(screen.getByText('Nearish member')).toBeOnTheScreen();
});

test('unblocking removes the row before the refetch', async () => {
  serveBlocks([BRUNO]);
  await renderBlocks();
  server.onDelete('/blocks/user-bruno').reply(204);
  server.onGet('/blocks').reply(() => new Promise(() => {}));

  await unblockBruno();

  expect(screen.getByText('You haven’t blocked anyone')).toBeOnTheScreen();
});

test('a failed unblock keeps the row and says so', async () => {
  serveBlocks([BRUNO]);
  await renderBlocks();
  server.onDelete('/blocks/user-bruno').networkError();

  await unblockBruno();

  expect(screen.getByText(/^Bruno is still blocked/)).toBeOnTheScreen();
  expect(screen.getByText('Bruno')).toBeOnTheScreen();
});
