import { parse } from 'csv-parse/sync';
import { createExportPhone } from '../../test/recording/createExportPhone';
import { createFix } from '../../test/recording/testFixes';

it('writes pins with a byte order mark, quoted text and numeric negative coordinates', async () => {
  const phone = await createExportPhone();
  await phone.createPin(phone.projectId, {
    memo: 'Өдрийн хоол, "점심"\n2',
    position: { lat: -33.5, lng: -70.123456789 },
  });
  expect((await phone.exportFile('pins_csv')).text).toBe(
    '\ufeff"날짜","분류","메모","위도","경도","작성 시각"\r\n' +
      '"2026-09-01","식사","Өдрийн хоол, ""점심""\n2",-33.5,-70.1234568,"2026-09-01 10:00"\r\n',
  );
});

it('keeps a memo that starts like a formula as text', async () => {
  const phone = await createExportPhone();
  const memos = ['+976 9911', '-5 도', '=1+1', '@SUM(A1)'];
  for (const memo of memos) await phone.createPin(phone.projectId, { memo });
  const rows = parse((await phone.exportFile('pins_csv')).text, { bom: true, from_line: 2 });
  expect(rows.map(row => row[2]).sort()).toEqual(memos.map(memo => `'${memo}`));
});

it('writes each date that has points or pins, and a total of the unrounded days', async () => {
  const phone = await createExportPhone([
    createFix(0, 0),
    createFix(120, 1040),
    createFix(3600, 3040),
    createFix(86_400, 9000),
    createFix(86_460, 10_040),
  ]);
  await phone.createPin(phone.projectId, { localDate: '2026-09-01', categoryId: 'sight' });
  await phone.createPin(phone.projectId, { localDate: '2026-09-03', categoryId: 'meal' });
  await phone.app.setLocale('mn');

  const [header, ...rows] = (await phone.exportFile('days_csv')).text.trimEnd().split('\r\n');
  expect(header).toMatch(/^\ufeff"Огноо",.*"Тэмдэглэгээний тоо","Үзэх газар","Хоол",/);
  expect(rows).toEqual([
    '"2026-09-01","10:00","11:00",3,2,2,1,1,0,0,0,0,0,0',
    '"2026-09-02","10:00","10:01",1,0,1,0,0,0,0,0,0,0,0',
    '"2026-09-03",,,0,0,0,1,0,1,0,0,0,0,0',
    '"Нийт",,,4.1,2,3,2,1,1,0,0,0,0,0',
  ]);
});
