import NetInfo from '@react-native-community/netinfo';

import { createConnectivityGateway } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

let gateway;
const listener = jest.fn();

function emitState(isConnected, isInternetReachable) {
  NetInfo.addEventListener.mock.lastCall[0]({
    isConnected,
    isInternetReachable,
  });
}

function answerProbe(status) {
  return NetInfo.configure.mock.lastCall[0].reachabilityTest({ status });
}

beforeEach(() => {
  listener.mockClear();
  gateway = createConnectivityGateway('https://api.example.com');
  gateway.onChange(listener);
});

test('probes the health route on both platforms', () => {
  expect(NetInfo.configure.mock.lastCall[0]).toMatchObject({
    reachabilityUrl: 'https://api.example.com/health',
    reachabilityMethod: 'GET',
    useNativeReachability: false,
  });
});

test('is online while reachability is unknown', () => {
  emitState(true, null);

  expect(gateway.isOnline()).toBe(true);
});

test('notifies once when the connection drops', () => {
  emitState(false, null);
  emitState(false, false);

  expect(listener.mock.calls).toEqual([[false]]);
});

test("is offline behind a captive portal's 200 response", async () => {
  await answerProbe(200);

  expect(gateway.isOnline()).toBe(false);
});

test('stays offline until the server answers', async () => {
  emitState(true, false);

  emitState(true, true);
  expect(gateway.isOnline()).toBe(false);
  await answerProbe(204);
  expect(gateway.isOnline()).toBe(true);
});

test('probes again on refresh', async () => {
  await gateway.refresh();

  expect(NetInfo.refresh).toHaveBeenCalled();
});
