import type { LocationFix } from '../../mobile/src/device';
import { parseCsvTrack } from './parseCsvTrack';
import { parseGpxTrack } from './parseGpxTrack';

/** Parses GPX or CSV text into fixes in file order. Throws if the text holds none. */
export function parseTrackFile(text: string): LocationFix[] {
  const fixes = text.trimStart().startsWith('<') ? parseGpxTrack(text) : parseCsvTrack(text);
  if (fixes.length === 0) throw new Error('The file contains no CSV data row or GPX trkpt element');
  return fixes;
}
