/** The settings of the native projects that the release guide specifies. No test can build these projects. */
import { readFileSync } from 'node:fs';
import { version } from '../../app.json';

function readText(filePath) {
  return readFileSync(filePath, 'utf8');
}

test('the Android manifest asks for INTERNET alone, and removes the storage permissions of react-native-fs', () => {
  const permissions = readText('android/app/src/main/AndroidManifest.xml').matchAll(
    /android\.permission\.(\w+)"( tools:node="remove")?/g,
  );

  expect(Array.from(permissions, ([, name, removal]) => `${removal ? 'remove' : 'request'} ${name}`)).toEqual(
    ['request INTERNET', 'remove WRITE_EXTERNAL_STORAGE', 'remove READ_EXTERNAL_STORAGE'],
  );
});

test('an Android release is not signed with the debug key', () => {
  const releaseBuildType = /buildTypes \{[^]*?release \{([^}]*)\}/.exec(
    readText('android/app/build.gradle'),
  )[1];

  expect(releaseBuildType).not.toContain('signingConfigs.debug');
});

test('the iOS privacy manifest declares no tracking and no collected data', () => {
  const manifest = readText('ios/ElectromagnetismLab/PrivacyInfo.xcprivacy').replace(/\s/g, '');

  expect(manifest).toContain(
    '<key>NSPrivacyCollectedDataTypes</key><array/><key>NSPrivacyTracking</key><false/>',
  );
});

test('the iOS version is the one that About shows', () => {
  const versions = readText('ios/ElectromagnetismLab.xcodeproj/project.pbxproj').match(
    /(?<=MARKETING_VERSION = )[\d.]+/g,
  );

  expect(versions).toEqual([version, version]);
});
