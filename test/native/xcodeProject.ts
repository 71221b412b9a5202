import path from 'node:path';
import { project } from 'xcode';
import { resolvePath } from './projectFiles';

interface XcodeObject {
  isa: string;
  path?: string;
  fileRef?: string;
  children?: { value: string }[];
  files?: { value: string }[];
  buildSettings?: Record<string, string | number>;
}

export const XCODE_PROJECT_FILE = 'ios/Craftslip.xcodeproj/project.pbxproj';

const { objects: sections } = project(resolvePath(XCODE_PROJECT_FILE)).parseSync().hash.project as {
  objects: Record<string, Record<string, XcodeObject>>;
};

export const xcodeObjects = new Map(
  Object.values(sections)
    .flatMap(section => Object.entries(section))
    .filter(([key]) => !key.endsWith('_comment')),
);

const removeQuotes = (value: string | number) => String(value).replaceAll('"', '');

function findObjects(isa: string): XcodeObject[] {
  return [...xcodeObjects.values()].filter(object => object.isa === isa);
}

/** An object's path is relative to the group that contains it. */
function resolveObjectPath(id: string): string {
  const [parentId] =
    [...xcodeObjects].find(([, { children }]) => children?.some(({ value }) => value === id)) ?? [];
  const parentPath = parentId ? resolveObjectPath(parentId) : 'ios';
  return path.join(parentPath, removeQuotes(xcodeObjects.get(id)?.path ?? ''));
}

/** Returns the files of a build phase, with one for each language of a localized file. */
export function listBuildPhaseFiles(phase: 'Resources' | 'Sources'): string[] {
  return findObjects(`PBX${phase}BuildPhase`)
    .flatMap(({ files = [] }) => files)
    .map(({ value }) => xcodeObjects.get(value)?.fileRef ?? value)
    .flatMap(id => xcodeObjects.get(id)?.children?.map(({ value }) => value) ?? id)
    .map(resolveObjectPath)
    .sort();
}

/** Returns the value in each build configuration that sets it. */
export function getBuildSettingValues(name: string): string[] {
  return findObjects('XCBuildConfiguration')
    .flatMap(({ buildSettings }) => buildSettings?.[name] ?? [])
    .map(removeQuotes);
}
