const fs = require('node:fs');
const path = require('node:path');

const { XMLParser } = require('fast-xml-parser');

const { name: componentName } = require('../../app.json');

const ANDROID_DIRECTORY = path.resolve(__dirname, '../../android');
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});

function readFile(filePath) {
  return fs.readFileSync(path.join(ANDROID_DIRECTORY, filePath), 'utf8');
}

const manifestXml = readFile('app/src/main/AndroidManifest.xml');
const { manifest } = parser.parse(manifestXml, true);
const { application } = manifest;

function listPermissions({ isRemoved }) {
  return manifest['uses-permission']
    .filter(({ node }) => (node === 'remove') === isRemoved)
    .map(({ name }) => name.replace('android.permission.', ''));
}

test('declares only the permissions that the app uses', () => {
  expect(listPermissions({ isRemoved: false }).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_CONTACTS',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test("declares or removes every permission in a dependency's source manifest", () => {
  const { dependencies } = require('../../package.json');
  const mergedPermissions = Object.keys(dependencies)
    .map(name => `../node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(filePath => fs.existsSync(path.join(ANDROID_DIRECTORY, filePath)))
    .flatMap(
      filePath =>
        parser.parse(readFile(filePath)).manifest['uses-permission'] ?? [],
    )
    .map(({ name }) => name);

  expect(mergedPermissions).not.toEqual([]);
  expect(manifest['uses-permission'].map(({ name }) => name)).toEqual(
    expect.arrayContaining(mergedPermissions),
  );
});

test("removes notifee's exact alarm permission", () => {
  expect(listPermissions({ isRemoved: true })).toContain(
    'SCHEDULE_EXACT_ALARM',
  );
});

test("replaces the type of notifee's service with location", () => {
  expect(application.service).toContainEqual({
    name: 'app.notifee.core.ForegroundService',
    exported: 'false',
    foregroundServiceType: 'location',
    replace: 'android:foregroundServiceType',
  });
});

test('can query the messaging app', () => {
  expect(manifest.queries.intent).toContainEqual({
    action: { name: 'android.intent.action.VIEW' },
    data: { scheme: 'sms' },
  });
});

test('excludes app data from backups and device transfers', () => {
  const rules = parser.parse(
    readFile('app/src/main/res/xml/data_extraction_rules.xml'),
  )['data-extraction-rules'];

  expect(application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
  expect(rules['device-transfer'].exclude).toEqual(
    expect.arrayContaining([{ domain: 'file' }, { domain: 'database' }]),
  );
});

test('takes the cleartext policy from the build type', () => {
  expect(application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
});

test('runs in portrait and resizes for the keyboard', () => {
  expect(application.activity).toMatchObject({
    screenOrientation: 'portrait',
    windowSoftInputMode: 'adjustResize',
  });
});

test('keeps a left-to-right layout in every locale', () => {
  expect(application).toMatchObject({
    supportsRtl: 'false',
    replace: 'android:supportsRtl',
  });
});

test('signs a release with the release key', () => {
  expect(readFile('app/build.gradle')).toMatch(
    /release \{\s+signingConfig signingConfigs\.release/,
  );
});

test('starts the component that index.js registers', () => {
  expect(readFile('app/src/main/java/app/nearish/MainActivity.kt')).toContain(
    `getMainComponentName(): String = "${componentName}"`,
  );
});

test.each([
  'drawable/ic_notification.xml',
  'drawable/launch_logo.xml',
  'mipmap-anydpi-v26/ic_launcher.xml',
])('%s is well-formed XML', resourcePath => {
  expect(() =>
    parser.parse(readFile(`app/src/main/res/${resourcePath}`), true),
  ).not.toThrow();
});
