import path from 'node:path';
import xcode from 'xcode';
import { resolvePath } from './projectFiles';

const project = xcode.project(resolvePath('ios/Saypile.xcodeproj/project.pbxproj')).parseSync();
const { objects } = project.hash.project;
const target = project.getFirstTarget();

/** The parser keeps the quotes around a string value. */
function removeQuotes(value: unknown): string {
  return String(value).replace(/^"|"$/g, '');
}

export function getBuildSetting(configuration: string, setting: string): string {
  const { buildConfigurations } =
    objects.XCConfigurationList[target.firstTarget.buildConfigurationList];
  const { value: id } = buildConfigurations.find(({ comment }) => comment === configuration);
  return removeQuotes(objects.XCBuildConfiguration[id].buildSettings[setting]);
}

/** Resolves a file reference against its group to a path relative to the project root. */
function getFilePath(fileId: string): string {
  const group = Object.values(objects.PBXGroup).find(({ children }) =>
    children?.some(({ value }) => value === fileId)
  );
  const filePath = objects.PBXFileReference[fileId].path;
  return path.join('ios', removeQuotes(group.path ?? ''), removeQuotes(filePath));
}

function listBuildPhaseFiles(buildPhase: { files: { value: string }[] }): string[] {
  return buildPhase.files.map(({ value }) => getFilePath(objects.PBXBuildFile[value].fileRef));
}

export function listResourceFiles(): string[] {
  return listBuildPhaseFiles(project.pbxResourcesBuildPhaseObj(target.uuid));
}

export function listSourceFiles(): string[] {
  return listBuildPhaseFiles(project.pbxSourcesBuildPhaseObj(target.uuid));
}
