import { existsSync } from 'node:fs';
import { readPlist, readText, resolvePath } from './projectFiles';
import { getBuildSetting, listResourceFiles, listSourceFiles } from './xcodeProject';

const infoPlist = readPlist('ios/Saypile/Info.plist');

test('every file that the target builds exists', () => {
  const filePaths = [...listSourceFiles(), ...listResourceFiles()];

  expect(filePaths.filter(filePath => !existsSync(resolvePath(filePath)))).toEqual([]);
});

test('the app is portrait only', () => {
  expect(infoPlist.UISupportedInterfaceOrientations).toEqual(['UIInterfaceOrientationPortrait']);
});

test('the theme follows the system', () => {
  expect(infoPlist).not.toHaveProperty('UIUserInterfaceStyle');
});

test('JavaScript can set the status bar style', () => {
  expect(infoPlist.UIViewControllerBasedStatusBarAppearance).toBe(true);
});

describe.each(['Debug', 'Release'])('the %s configuration', configuration => {
  test('targets only iPhone', () => {
    expect(getBuildSetting(configuration, 'TARGETED_DEVICE_FAMILY')).toBe('1');
  });

  test('has the deployment target of the Podfile', () => {
    const deploymentTarget = getBuildSetting(configuration, 'IPHONEOS_DEPLOYMENT_TARGET');

    expect(readText('ios/Podfile')).toContain(`platform :ios, '${deploymentTarget}'`);
  });
});
