import { findFiles } from './linkedLibraries';
import { findAttributes, findElements, readText, readXml, resolvePath } from './projectFiles';

const manifest = readXml('android/app/src/main/AndroidManifest.xml');
const [application] = findElements(manifest, 'application');
const [activity] = findElements(manifest, 'activity');
const buildScript = readText('android/app/build.gradle');
const mainActivity = readText('android/app/src/main/java/app/saypile/MainActivity.kt');

test('every XML file is well-formed', () => {
  const xmlPaths = findFiles(resolvePath('android/app/src'), /\.xml$/);

  expect(() => xmlPaths.forEach(readXml)).not.toThrow();
});

test('the activity renders the root component "main"', () => {
  expect(mainActivity).toContain('getMainComponentName(): String = "main"');
});

test('the activity discards restored react-native-screens fragments', () => {
  expect(mainActivity).toContain('fragmentFactory = RNScreensFragmentFactory()');
});

test('the activity is portrait only', () => {
  expect(activity.getAttribute('android:screenOrientation')).toBe('portrait');
});

test.each(['uiMode', 'fontScale'])('a change of %s does not recreate the activity', change => {
  expect(activity.getAttribute('android:configChanges')?.split('|')).toContain(change);
});

test('predictive back is off, so the back button reaches BackHandler', () => {
  expect(application.getAttribute('android:enableOnBackInvokedCallback')).toBe('false');
});

test('speech recognition services are visible to the app', () => {
  const [queries] = findElements(manifest, 'queries');

  expect(findAttributes(queries, 'action', 'android:name')).toContain(
    'android.speech.RecognitionService'
  );
});

test.each(['edgeToEdgeEnabled=true', 'android.builtInKotlin=false'])(
  'gradle.properties sets %s',
  property => {
    expect(readText('android/gradle.properties').split('\n')).toContain(property);
  }
);

test('the upload key is the only signing configuration that a build type names', () => {
  expect(buildScript.match(/signingConfigs\.\w+/g)).toEqual(['signingConfigs.upload']);
});

test('the project contains no signing credentials', () => {
  expect(readText('android/gradle.properties')).not.toContain('SAYPILE_UPLOAD');
  expect(buildScript).not.toMatch(/Password\s+['"]/);
  expect(findFiles(resolvePath('android'), /\.(jks|keystore)$/)).toEqual([]);
});
