import { existsSync } from 'node:fs';
import path from 'node:path';
import { listAndroidLibraries } from './linkedLibraries';
import { findAttributes, findElements, readXml } from './projectFiles';

const mainManifest = readXml('android/app/src/main/AndroidManifest.xml');
const releaseManifest = readXml('android/app/src/release/AndroidManifest.xml');
const extractionRules = readXml('android/app/src/main/res/xml/data_extraction_rules.xml');
const [application] = findElements(mainManifest, 'application');

function listPermissions(manifest: Document) {
  return findAttributes(manifest, 'uses-permission', 'android:name');
}

function listRemovedPermissions(manifest: Document) {
  return findElements(manifest, 'uses-permission')
    .filter(element => element.getAttribute('tools:node') === 'remove')
    .map(element => element.getAttribute('android:name'));
}

function readLibraryManifests(): Document[] {
  return listAndroidLibraries()
    .flatMap(({ sourceDirectory }) => [
      path.join(sourceDirectory, 'src/main/AndroidManifest.xml'),
      path.join(sourceDirectory, 'src/main/AndroidManifestNew.xml'),
      path.join(sourceDirectory, 'src/release/AndroidManifest.xml'),
    ])
    .filter(existsSync)
    .map(readXml);
}

test('the release keeps only the microphone and vibration permissions', () => {
  const manifests = [mainManifest, releaseManifest, ...readLibraryManifests()];
  const removedPermissions = listRemovedPermissions(releaseManifest);

  const permissions = manifests
    .flatMap(listPermissions)
    .filter(permission => !removedPermissions.includes(permission));

  expect(new Set(permissions)).toEqual(
    new Set(['android.permission.RECORD_AUDIO', 'android.permission.VIBRATE'])
  );
});

test('the release removes the permissions of development support', () => {
  const debugManifest = readXml(
    'node_modules/react-native/ReactAndroid/src/debug/AndroidManifest.xml'
  );

  expect(listRemovedPermissions(releaseManifest)).toEqual(
    expect.arrayContaining(listPermissions(debugManifest))
  );
});

test('backup is off before Android 12', () => {
  expect(application.getAttribute('android:allowBackup')).toBe('false');
});

test('cloud backup excludes every storage domain from Android 12', () => {
  const [cloudBackup] = findElements(extractionRules, 'cloud-backup');

  expect(application.getAttribute('android:dataExtractionRules')).toBe(
    '@xml/data_extraction_rules'
  );
  expect(new Set(findAttributes(cloudBackup, 'exclude', 'path'))).toEqual(new Set(['.']));
  expect(findAttributes(cloudBackup, 'exclude', 'domain')).toEqual([
    ...['root', 'file', 'database', 'sharedpref', 'external'],
    ...['device_root', 'device_file', 'device_database', 'device_sharedpref'],
  ]);
});

test('phone-to-phone transfer is not restricted', () => {
  expect(findElements(extractionRules, 'device-transfer')).toHaveLength(0);
});
