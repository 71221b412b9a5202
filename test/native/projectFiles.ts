import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { type Document, DOMParser, type Element, onWarningStopParsing } from '@xmldom/xmldom';
import { parse } from 'plist';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

export function resolvePath(...segments: string[]): string {
  return path.resolve(PROJECT_DIRECTORY, ...segments);
}

export function readText(file: string): string {
  return readFileSync(resolvePath(file), 'utf8');
}

/** Returns the matching files below `directory`, relative to the project. */
export function listFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(resolvePath(directory), { recursive: true, encoding: 'utf8' })
    .map(file => path.join(directory, file))
    .filter(file => pattern.test(file))
    .sort();
}

/** Throws when the file is not well-formed. */
export function readXml(file: string): Document {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  return parser.parseFromString(readText(file), 'text/xml');
}

export function readPlist<Content>(file: string): Content {
  return parse(readText(file)) as Content;
}

export function findElements(document: Document, tagName: string): Element[] {
  return Array.from(document.getElementsByTagName(tagName));
}

export function findAttributeValues(document: Document, tagName: string, name: string): string[] {
  return findElements(document, tagName).flatMap(element => element.getAttribute(name) ?? []);
}

/** Returns the first capture group of each match. */
export function findMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap(match => match[1] ?? []);
}

export const packageJson: { version: string; dependencies: Record<string, string> } = JSON.parse(
  readText('package.json'),
);

/** The packages that contain native code. */
export const nativePackages = Object.keys(packageJson.dependencies)
  .filter(name => name !== 'react-native')
  .filter(name => readdirSync(resolvePath('node_modules', name)).some(isPodspec))
  .sort();

function isPodspec(file: string): boolean {
  return file.endsWith('.podspec');
}
