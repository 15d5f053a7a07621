const fs = require('node:fs');
const path = require('node:path');

const plist = require('plist');

const { name: componentName } = require('../../app.json');

function readFile(filePath) {
  return fs.readFileSync(
    path.resolve(__dirname, '../../ios', filePath),
    'utf8',
  );
}

const info = plist.parse(readFile('Nearish/Info.plist'));
const privacyManifest = plist.parse(readFile('Nearish/PrivacyInfo.xcprivacy'));
const podfile = readFile('Podfile');

test.each([
  'NSCameraUsageDescription',
  'NSContactsUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
])('%s explains the permission', key => {
  expect(info[key]).toMatch(/^Nearish .{30,}\.$/);
});

test('explains the purpose key of the precise location request', () => {
  expect(
    info.NSLocationTemporaryUsageDescriptionDictionary.PreciseLocation,
  ).toContain('precise location');
});

test('has location as its only background mode', () => {
  expect(info.UIBackgroundModes).toEqual(['location']);
});

test('has no App Transport Security exception', () => {
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
  });
});

test('runs in portrait', () => {
  expect(info.UISupportedInterfaceOrientations).toEqual([
    'UIInterfaceOrientationPortrait',
  ]);
});

test('declares precise location, and no tracking', () => {
  expect(privacyManifest.NSPrivacyTracking).toBe(false);
  expect(privacyManifest.NSPrivacyCollectedDataTypes).toContainEqual(
    expect.objectContaining({
      NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypePreciseLocation',
      NSPrivacyCollectedDataTypeTracking: false,
    }),
  );
});

test('bundles the privacy manifest', () => {
  expect(readFile('Nearish.xcodeproj/project.pbxproj')).toContain(
    '/* PrivacyInfo.xcprivacy in Resources */,',
  );
});

test('compiles only the permission handlers that the app uses', () => {
  const [, handlerList] = podfile.match(/setup_permissions\(\[(.*?)\]\)/s);

  expect(handlerList.match(/\w+/g)).toEqual([
    'Camera',
    'Contacts',
    'LocationAccuracy',
    'LocationWhenInUse',
    'Notifications',
  ]);
});

test.each(['pre_install', 'post_install'])("calls Mapbox's %s hook", hook => {
  expect(podfile).toContain(`$RNMapboxMaps.${hook}(installer)`);
});

test('starts the component that index.js registers', () => {
  expect(readFile('Nearish/AppDelegate.swift')).toContain(
    `withModuleName: "${componentName}"`,
  );
});
