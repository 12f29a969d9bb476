import { parseTrackFile } from './parseTrackFile';

const HEADER = 'timestamp,lat,lng,accuracyM,altitudeM,speedMps';
const ROW = '2026-09-01T02:00:00Z,43.57,-104.42,5,1470,';
const EXPECTED_FIX = {
  lat: 43.57,
  lng: -104.42,
  accuracyM: 5,
  altitudeM: 1470,
  speedMps: null,
  timeMs: Date.parse('2026-09-01T02:00:00Z'),
};
const GPX_POINT =
  '<trkpt lat="43.57" lon="-104.42"><ele>1470</ele><time>2026-09-01T02:00:00Z</time></trkpt>';

function createGpx(...points: string[]) {
  return [
    '<?xml version="1.0"?>',
    '<gpx><trk><trkseg/><trkseg>',
    ...points,
    '</trkseg></trk></gpx>',
  ].join('\r\n');
}

it.each([
  ['plain CSV', `${HEADER}\n${ROW}\n`],
  ['a byte order mark, CRLF and blank lines', `\ufeff${HEADER}\r\n\r\n  \r\n${ROW}\r\n,,,,,\r\n`],
  ['semicolons', `${HEADER}\n${ROW}`.replaceAll(',', ';')],
  [
    'other column order, letter case and UTC offset',
    'Lng,LAT,Altitude (m),note,Timestamp\n-104.42, 43.57,1470,x,2026-09-01 10:00:00+08:00',
  ],
  ['GPX', createGpx(GPX_POINT)],
])('reads %s', (_, text) => {
  expect(parseTrackFile(text)).toEqual([EXPECTED_FIX]);
});

it.each(
  [
    [`${HEADER}\n${ROW}\n${ROW.replace('43.57', 'n/a')}`, 'Line 3: lat is "n/a"'],
    [`${HEADER}\n${ROW.replace('43.57', '')}`, 'Line 2: lat is ""'],
    [`${HEADER}\n${ROW.replace('Z', '')}`, 'Line 2: timestamp is "2026-09-01T02:00:00"'],
    [`${HEADER}\n${ROW.replace('09-01', '02-30')}`, 'Line 2: timestamp is "2026-02-30T02:00:00Z"'],
    [`${HEADER}\n${ROW.replaceAll('.', ',')}`, 'got 8 on line 2'],
    ['time,lat,lon\n1,2,3', 'lacks timestamp, lng'],
    [
      `${HEADER.replace('speedMps', 'speedKmh')}\n${ROW}`,
      '"speedKmh" is unknown; expected speedMps',
    ],
    [HEADER, 'no CSV data row'],
    [createGpx(GPX_POINT, '<trkpt lat="1" lon="2"/>'), 'Line 4: timestamp is ""'],
    [
      createGpx(GPX_POINT, GPX_POINT, GPX_POINT.replace('43.57', '43,57')),
      'Line 5: lat is "43,57"',
    ],
    [createGpx('<trkpt>'), 'Line 4: Expected closing tag'],
  ].map(([text, message]) => ({ text, message })),
)('rejects a file with the message $message', ({ text, message }) => {
  expect(() => parseTrackFile(text)).toThrow(message);
});
