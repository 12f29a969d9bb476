import {
  getCategoryLabel,
  type Locale,
  type Pin,
  type Position,
  type Project,
  type TrackPoint,
} from '@ovoo/core';
import { escape } from 'es-toolkit';

// eslint-disable-next-line no-control-regex -- XML 1.0 cannot represent these, even as references.
const XML_ILLEGAL_CHARACTERS = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ufffe\uffff]/g;

function formatTextElement(name: string, text: string | null): string {
  if (!text) return '';
  // An XML parser converts a literal carriage return to a line feed.
  const content = escape(text.replace(XML_ILLEGAL_CHARACTERS, ' ')).replace(/\r/g, '&#13;');
  return `<${name}>${content}</${name}>`;
}

/** The GPX schema allows no exponent, and its longitude range excludes 180. */
function formatPositionAttributes({ lat, lng }: Position): string {
  const longitude = lng.toFixed(7);
  return `lat="${lat.toFixed(7)}" lon="${longitude === '180.0000000' ? '-180' : longitude}"`;
}

export function formatGpxHeader(project: Project): string {
  return (
    '<?xml version="1.0" encoding="UTF-8"?>\n' +
    '<gpx version="1.1" creator="Ovoo" xmlns="http://www.topografix.com/GPX/1/1">\n' +
    `<metadata>${formatTextElement('name', project.name)}` +
    `${formatTextElement('desc', project.note)}</metadata>\n`
  );
}

export function formatWaypoint(pin: Pin, locale: Locale): string {
  return (
    `<wpt ${formatPositionAttributes(pin)}><time>${pin.createdAt}</time>` +
    formatTextElement('name', getCategoryLabel(pin.categoryId, locale)) +
    `${formatTextElement('desc', pin.memo)}<type>${pin.categoryId}</type></wpt>\n`
  );
}

export function formatTrackStart(name: string): string {
  return `<trk>${formatTextElement('name', name)}\n<trkseg>\n`;
}

export function formatTrackPoint(point: TrackPoint): string {
  const elevation = point.altitudeM === null ? '' : `<ele>${point.altitudeM.toFixed(1)}</ele>`;
  const time = `<time>${point.recordedAt}</time>`;
  return `<trkpt ${formatPositionAttributes(point)}>${elevation}${time}</trkpt>\n`;
}

export const SEGMENT_SEPARATOR = '</trkseg>\n<trkseg>\n';
export const TRACK_END = '</trkseg>\n</trk>\n';
export const GPX_FOOTER = '</gpx>\n';
