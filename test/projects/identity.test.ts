import { findElements, readJson, readPlist, readText, readXml } from './projectFiles';
import { getBuildSetting } from './xcodeProject';

const APP_NAME = 'Saypile';
const APP_ID = 'app.saypile';

const { version } = readJson('package.json');
const infoPlist = readPlist('ios/Saypile/Info.plist');

function getGradleSetting(setting: string): string | undefined {
  const pattern = new RegExp(`^ *${setting} "?([\\w.]+)"?$`, 'm');
  return readText('android/app/build.gradle').match(pattern)?.[1];
}

test('both platforms show the name Saypile', () => {
  const androidName = findElements(
    readXml('android/app/src/main/res/values/strings.xml'),
    'string'
  ).find(element => element.getAttribute('name') === 'app_name');

  expect(androidName?.textContent).toBe(APP_NAME);
  expect(infoPlist.CFBundleDisplayName).toBe(APP_NAME);
});

test('Android has the id app.saypile', () => {
  expect(getGradleSetting('applicationId')).toBe(APP_ID);
});

test('Android has the version of package.json', () => {
  expect(getGradleSetting('versionName')).toBe(version);
});

test('Info.plist takes its id and versions from the build settings', () => {
  expect(infoPlist).toMatchObject({
    CFBundleIdentifier: '$(PRODUCT_BUNDLE_IDENTIFIER)',
    CFBundleShortVersionString: '$(MARKETING_VERSION)',
    CFBundleVersion: '$(CURRENT_PROJECT_VERSION)',
  });
});

describe.each(['Debug', 'Release'])('the iOS %s configuration', configuration => {
  test('has the id app.saypile', () => {
    expect(getBuildSetting(configuration, 'PRODUCT_BUNDLE_IDENTIFIER')).toBe(APP_ID);
  });

  test('has the version of package.json', () => {
    expect(getBuildSetting(configuration, 'MARKETING_VERSION')).toBe(version);
  });

  test('has the build number of Android', () => {
    expect(getBuildSetting(configuration, 'CURRENT_PROJECT_VERSION')).toBe(
      getGradleSetting('versionCode')
    );
  });
});
