import { existsSync } from 'node:fs';
import { listAndroidLibraries, listIosLibraries } from './linkedLibraries';
import { readJson, resolvePath } from './projectFiles';

const nativeDependencies = Object.keys(readJson('package.json').dependencies).filter(packageName =>
  ['android', 'ios', 'apple'].some(directory =>
    existsSync(resolvePath(`node_modules/${packageName}/${directory}`))
  )
);

test.each([
  ['Android', listAndroidLibraries],
  ['iOS', listIosLibraries],
])('autolinking finds every native dependency on %s', (_platform, listLibraries) => {
  const linkedPackageNames = listLibraries().map(({ packageName }) => packageName);

  expect(nativeDependencies).not.toHaveLength(0);
  expect(linkedPackageNames).toEqual(expect.arrayContaining(nativeDependencies));
});
