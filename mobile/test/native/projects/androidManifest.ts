import { XMLParser } from 'fast-xml-parser';
import { readMobileFile } from '../projectFiles';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: name => name === 'uses-permission',
});

/** Throws for malformed XML. Attribute names lose their namespace prefix. */
export function readXml(...segments: string[]) {
  return parser.parse(readMobileFile(...segments), true);
}

export const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

/** Returns the short names of a manifest's permissions. */
export function listPermissions(manifestPath: string) {
  const entries: { name: string; node?: string }[] =
    readXml(manifestPath).manifest['uses-permission'] ?? [];
  return entries.map(({ name, node }) => ({
    name: name.split('.').at(-1),
    isRemoved: node === 'remove',
  }));
}
