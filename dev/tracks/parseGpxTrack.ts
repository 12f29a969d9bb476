import { XMLParser, XMLValidator, type XMLMetaData } from 'fast-xml-parser';
import type { LocationFix } from '../../mobile/src/device';
import { parseFixFields, TrackFormatError, type FixField } from './parseFixFields';

/** GPX has no accuracy in meters, so every fix gets the default. `speed` is from GPX 1.0. */
const GPX_NAMES: Partial<Record<FixField, string>> = {
  timestamp: 'time',
  lat: '@_lat',
  lng: '@_lon',
  altitudeM: 'ele',
  speedMps: 'speed',
};
const LIST_ELEMENTS = ['trk', 'trkseg', 'trkpt'];

type GpxPoint = Record<string, string> & Record<symbol, XMLMetaData>;

interface GpxDocument {
  gpx?: { trk?: { trkseg?: { trkpt?: GpxPoint[] }[] }[] };
}

export function parseGpxTrack(fileText: string): LocationFix[] {
  // The parser reports offsets into the text with normalized line endings.
  const text = fileText.replace(/\r\n?/g, '\n');
  const validation = XMLValidator.validate(text);
  if (validation !== true) throw new TrackFormatError(validation.err.line, validation.err.msg);
  const document = new XMLParser({
    captureMetaData: true,
    ignoreAttributes: false,
    isArray: name => LIST_ELEMENTS.includes(name),
    parseTagValue: false,
    removeNSPrefix: true,
  }).parse(text) as GpxDocument;

  const metadataKey = XMLParser.getMetaDataSymbol().valueOf();
  let lineNumber = 1;
  let previousOffset = 0;
  return (document.gpx?.trk ?? [])
    .flatMap(track => track.trkseg ?? [])
    .flatMap(segment => segment.trkpt ?? [])
    .map(point => {
      const offset = point[metadataKey]?.startIndex ?? previousOffset;
      lineNumber += text.slice(previousOffset, offset).split('\n').length - 1;
      previousOffset = offset;
      return parseFixFields(lineNumber, field => point[GPX_NAMES[field] ?? '']?.toString());
    });
}
