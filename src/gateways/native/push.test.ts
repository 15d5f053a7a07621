import { createPushGateway } from './push';

test('keeps its token across restarts', async () => {
  const token = await createPushGateway({}).register();

  expect(token).toHaveLength(36);
  expect(await createPushGateway({}).register()).toBe(token);
});

test('subscribes listeners to the socket feed', () => {
  const unsubscribe = jest.fn();
  const socketFeed = { onMessage: jest.fn(() => unsubscribe) };
  const listener = jest.fn();

  expect(createPushGateway(socketFeed).onMessage(listener)).toBe(unsubscribe);
  expect(socketFeed.onMessage).toHaveBeenCalledWith(listener);
});
