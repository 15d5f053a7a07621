const { validateBuildSettings } = require('./buildSettings');

function validateRelease(overrides) {
  const settings = {
    NEARISH_API_URL: 'https://api.example.com',
    NEARISH_SUPPORT_EMAIL: 'help@example.com',
    MAPBOX_ACCESS_TOKEN: '',
    ...overrides,
  };
  validateBuildSettings(settings, { isRelease: true });
}

test.each(['https://api.example.com', 'https://api.example.com:8443/'])(
  'a release accepts the API address %s',
  address => {
    expect(() => validateRelease({ NEARISH_API_URL: address })).not.toThrow();
  },
);

test.each([
  ['NEARISH_API_URL', ''],
  ['NEARISH_API_URL', 'http://api.example.com'],
  ['NEARISH_API_URL', 'api.example.com'],
  ['NEARISH_API_URL', 'https://example.com/api'],
  ['NEARISH_SUPPORT_EMAIL', ''],
  ['NEARISH_SUPPORT_EMAIL', 'support'],
  ['MAPBOX_ACCESS_TOKEN', 'sk.secret'],
])('a release refuses %s="%s"', (name, value) => {
  expect(() => validateRelease({ [name]: value })).toThrow(name);
});

test('a debug build needs no setting', () => {
  expect(() => validateBuildSettings({}, { isRelease: false })).not.toThrow();
});
