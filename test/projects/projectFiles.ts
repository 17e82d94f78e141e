import { readFileSync } from 'node:fs';
import path from 'node:path';
import { DOMParser } from '@xmldom/xmldom';
import plist from 'plist';

export const PROJECT_ROOT = path.join(__dirname, '../..');

/** `filePath` is absolute or relative to the project root, here and in the functions below. */
export function resolvePath(filePath: string): string {
  return path.resolve(PROJECT_ROOT, filePath);
}

export function readBytes(filePath: string): Buffer {
  return readFileSync(resolvePath(filePath));
}

export function readText(filePath: string): string {
  return readBytes(filePath).toString('utf8');
}

export function readJson(filePath: string) {
  return JSON.parse(readText(filePath));
}

export function readPlist(filePath: string) {
  return plist.parse(readText(filePath));
}

/** Throws if the file is not well-formed. */
export function readXml(filePath: string): Document {
  function throwParseError(message: string): never {
    throw new Error(`${filePath}: ${message}`);
  }
  return new DOMParser({
    errorHandler: { warning: throwParseError, error: throwParseError, fatalError: throwParseError },
  }).parseFromString(readText(filePath), 'text/xml');
}

export function findElements(parent: Document | Element, tagName: string): Element[] {
  return Array.from(parent.getElementsByTagName(tagName));
}

export function findAttributes(parent: Document | Element, tagName: string, attribute: string) {
  return findElements(parent, tagName).map(element => element.getAttribute(attribute));
}
