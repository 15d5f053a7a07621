import { parseBuildSettings } from './buildConfig';

test('trims the settings, and the trailing slash of the API address', () => {
  const config = parseBuildSettings({
    apiUrl: ' https://api.example.com/ ',
    supportEmail: 'help@example.com ',
    mapboxAccessToken: ' pk.token',
  });

  expect(config).toEqual({
    apiUrl: 'https://api.example.com',
    supportEmail: 'help@example.com',
    mapboxAccessToken: 'pk.token',
  });
});

test.each([undefined, ''])(
  'uses the local server and no map token for the value %j',
  value => {
    expect(
      parseBuildSettings({ apiUrl: value, mapboxAccessToken: value }),
    ).toMatchObject({
      apiUrl: 'http://localhost:8000',
      mapboxAccessToken: null,
    });
  },
);
