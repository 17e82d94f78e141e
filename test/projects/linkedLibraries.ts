import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT, resolvePath } from './projectFiles';

export interface LinkedLibrary {
  packageName: string;
  /** The absolute path of the directory that contains the platform's native sources. */
  sourceDirectory: string;
}

function runAutolinking(command: string, platform: string) {
  const cliPath = resolvePath('node_modules/expo/bin/autolinking');
  const output = execFileSync(process.execPath, [cliPath, command, '--json', '-p', platform], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
  });
  return JSON.parse(output);
}

/** Lists what the Gradle build links: React Native libraries, then Expo modules. */
export function listAndroidLibraries(): LinkedLibrary[] {
  const { dependencies } = runAutolinking('react-native-config', 'android');
  const { modules } = runAutolinking('resolve', 'android');
  return [
    ...Object.values(dependencies).map(({ name, platforms }) => ({
      packageName: name,
      sourceDirectory: platforms.android.sourceDir,
    })),
    ...modules.flatMap(({ packageName, projects }) =>
      projects.map(({ sourceDir }) => ({ packageName, sourceDirectory: sourceDir }))
    ),
  ];
}

/** Lists what `pod install` links: React Native libraries, then Expo modules. */
export function listIosLibraries(): LinkedLibrary[] {
  const { dependencies } = runAutolinking('react-native-config', 'ios');
  const { modules } = runAutolinking('resolve', 'apple');
  return [
    ...Object.values(dependencies).map(({ name, platforms }) => ({
      packageName: name,
      sourceDirectory: path.dirname(platforms.ios.podspecPath),
    })),
    ...modules.flatMap(({ packageName, pods }) =>
      pods.map(({ podspecDir }) => ({ packageName, sourceDirectory: podspecDir }))
    ),
  ];
}

/** Returns the absolute path of each file under `directory` whose name matches `pattern`. */
export function findFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(filePath => pattern.test(path.basename(filePath)))
    .map(filePath => path.join(directory, filePath));
}
