import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { createExportPhone } from '../../test/recording/createExportPhone';
import { createFix, createMotion } from '../../test/recording/testFixes';

function parseGpx(text: string) {
  expect(XMLValidator.validate(text)).toBe(true);
  return new XMLParser({
    attributeNamePrefix: '',
    htmlEntities: true,
    ignoreAttributes: false,
    isArray: name => ['wpt', 'trk', 'trkseg', 'trkpt'].includes(name),
    parseTagValue: false,
  }).parse(text).gpx;
}

function getSegmentSizes(gpx: { trk: { trkseg: { trkpt: unknown[] }[] }[] }) {
  return gpx.trk.map(track => track.trkseg.map(segment => segment.trkpt.length));
}

it('writes a track per day and a segment between gaps, across page boundaries', async () => {
  const phone = await createExportPhone([
    ...createMotion({ count: 2000 }),
    ...createMotion({ count: 2100, startSecond: 3000, startM: 40_000 }),
    ...createMotion({ count: 2, startSecond: 5100, startM: 900_000 }),
    ...createMotion({ count: 3, startSecond: 86_400 }),
  ]);
  const gpx = parseGpx((await phone.exportFile('gpx')).text);
  expect(gpx).toMatchObject({
    version: '1.1',
    trk: [{ name: 'Gobi Day Tour 2026-09-01' }, { name: 'Gobi Day Tour 2026-09-02' }],
  });
  expect(getSegmentSizes(gpx)).toEqual([[2000, 2100, 2], [3]]);
});

it('writes only the points and pins of the selected day, also when dates alternate', async () => {
  const phone = await createExportPhone(
    [0, 86_400, 30, 86_430, 60].map(second => createFix(second, 0)),
  );
  await phone.createPin(phone.projectId, { localDate: '2026-09-01' });
  await phone.createPin(phone.projectId, { localDate: '2026-09-02', categoryId: 'hazard' });
  const gpx = parseGpx((await phone.exportFile('gpx', '2026-09-02')).text);
  expect(getSegmentSizes(gpx)).toEqual([[2]]);
  expect(gpx.wpt).toMatchObject([{ type: 'hazard' }]);
});

it('writes pins as waypoints whose memo stays text', async () => {
  const phone = await createExportPhone();
  const memo = 'Өдрийн хоол 점심 🐫\r\n</desc><a href="x">&amp; ]]> \'q\'';
  await phone.createPin(phone.projectId, { memo });
  const gpx = parseGpx((await phone.exportFile('gpx')).text);
  expect(gpx.wpt).toEqual([
    {
      lat: '43.5700000',
      lon: '104.4200000',
      time: '2026-09-01T02:00:00.000Z',
      name: '식사',
      desc: memo,
      type: 'meal',
    },
  ]);
  expect(gpx.trk).toBeUndefined();
});

it('replaces characters that XML cannot hold with spaces', async () => {
  const phone = await createExportPhone();
  await phone.createPin(phone.projectId, { memo: 'a\u000bb\u001bc\uffffd\te' });
  expect((await phone.exportFile('gpx')).text).toContain('<desc>a b c d\te</desc>');
});

it('writes numbers in the forms that the GPX schema allows', async () => {
  const phone = await createExportPhone([createFix(0, 0, { lat: -1e-7, lng: 180, altitudeM: -3 })]);
  expect((await phone.exportFile('gpx')).text).toContain(
    '<trkpt lat="-0.0000001" lon="-180"><ele>-3.0</ele><time>2026-09-01T02:00:00.000Z</time></trkpt>',
  );
});
