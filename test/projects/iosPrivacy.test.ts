import { findFiles, listIosLibraries } from './linkedLibraries';
import { readPlist, readText, resolvePath } from './projectFiles';
import { listResourceFiles } from './xcodeProject';

const PRIVACY_MANIFEST_PATH = 'ios/Saypile/PrivacyInfo.xcprivacy';

// The symbols by which a library without a privacy manifest uses a required-reason API.
const SYMBOLS_BY_API_CATEGORY = {
  NSPrivacyAccessedAPICategoryActiveKeyboards: /\bactiveInputModes\b/,
  NSPrivacyAccessedAPICategoryDiskSpace: /\b(NSFileSystemFreeSize|f?statv?fs)\b/,
  NSPrivacyAccessedAPICategoryFileTimestamp: /\bNSFile(Creation|Modification)Date\b|\b[fl]?stat\(/,
  NSPrivacyAccessedAPICategorySystemBootTime: /\b(systemUptime|mach_absolute_time)\b/,
  NSPrivacyAccessedAPICategoryUserDefaults: /\b(NS)?UserDefaults\b/,
};

const infoPlist = readPlist('ios/Saypile/Info.plist');
const privacyManifest = readPlist(PRIVACY_MANIFEST_PATH);

function listDeclaredCategories(manifestPath: string): string[] {
  const { NSPrivacyAccessedAPITypes = [] } = readPlist(manifestPath);
  return NSPrivacyAccessedAPITypes.map(entry => entry.NSPrivacyAccessedAPIType);
}

function listUsedCategories(sourcePath: string): string[] {
  const source = readText(sourcePath);
  return Object.entries(SYMBOLS_BY_API_CATEGORY)
    .filter(([, symbols]) => symbols.test(source))
    .map(([category]) => category);
}

test('only the microphone and speech permission handlers are compiled in', () => {
  expect(readText('ios/Podfile')).toMatch(
    /^setup_permissions\(\['Microphone', 'SpeechRecognition'\]\)$/m
  );
});

test('there are usage descriptions for the microphone, speech and the linked Photos framework', () => {
  const entries = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  expect(Object.fromEntries(entries)).toEqual({
    NSMicrophoneUsageDescription: expect.stringContaining('Saypile'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('Saypile'),
    NSSpeechRecognitionUsageDescription: expect.stringContaining('Saypile'),
  });
});

test('the app has no background mode', () => {
  expect(infoPlist).not.toHaveProperty('UIBackgroundModes');
});

test('the documents directory is not exposed to Files or Finder', () => {
  expect(infoPlist).not.toHaveProperty('UIFileSharingEnabled');
  expect(infoPlist).not.toHaveProperty('UISupportsDocumentBrowser');
});

test('App Transport Security exempts only the local network, for Metro', () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test('the privacy manifest is bundled', () => {
  expect(listResourceFiles()).toContain(PRIVACY_MANIFEST_PATH);
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(privacyManifest).toMatchObject({
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
  });
});

test('the privacy manifest declares exactly the required-reason APIs of the dependencies', () => {
  const libraryDirectories = listIosLibraries().map(({ sourceDirectory }) => sourceDirectory);
  const manifestPaths = [resolvePath('node_modules/react-native'), ...libraryDirectories].flatMap(
    directory => findFiles(directory, /\.xcprivacy$/)
  );
  const sourcePaths = libraryDirectories.flatMap(directory =>
    findFiles(directory, /\.(c|cpp|m|mm|swift)$/)
  );

  const expectedCategories = new Set([
    ...manifestPaths.flatMap(listDeclaredCategories),
    ...sourcePaths.flatMap(listUsedCategories),
  ]);

  expect(new Set(listDeclaredCategories(PRIVACY_MANIFEST_PATH))).toEqual(expectedCategories);
});
