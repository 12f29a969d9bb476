import { getCategoryLabel } from '@ovoo/core';
import { parse } from 'csv-parse/sync';
import { range } from 'es-toolkit';
import { PAGE_SIZE } from '../../src/admin/paging';
import { buildPoints, buildProject, buildTombstone } from '../record-factories';
import { storePhoto, storePin, storePoints, storeProject } from '../store-records';
import { getPageText, openConsole, t } from './page-client';
import { useConsole } from './use-console';

const backend = useConsole();

function getOwnerQuery(filter: Record<string, string> = {}): string {
  return `?${new URLSearchParams({ ownerId: backend.client.account.id, ...filter })}`;
}

async function downloadRows(filter?: Record<string, string>): Promise<Record<string, string>[]> {
  const { text } = await backend.office.openPage(`/admin/projects.csv${getOwnerQuery(filter)}`);
  expect(text[0]).toBe('\ufeff');
  return parse(text, { bom: true, columns: true });
}

test('the page, the list and the CSV file give the same totals, and no private content', async () => {
  const { client, office } = backend;
  const { id } = await storeProject(client, { note: 'Private note' });
  // Each day is 1,145 m, so the sum of the unrounded days is 2.3 km and that of the rounded ones 2.2.
  await storePoints(client, buildPoints(id, 104));
  await storePoints(client, buildPoints(id, 104, { firstIndex: 500, localDate: '2026-09-02' }));
  const pin = await storePin(client, id);
  const photo = await storePhoto(client, pin.id);
  await storePin(client, id);
  await storePin(client, id, { categoryId: 'hazard', localDate: '2026-09-03' });
  await client.post('/sync/pins', { pins: [buildTombstone(await storePin(client, id))] });

  const detail = await office.openPage(`/admin/projects/${id}`);
  const list = await office.openPage(`/admin/projects${getOwnerQuery()}`);
  const rows = await downloadRows();

  expect(getPageText(detail)).toContain(`${t('projects.length')} 2.3 km`);
  expect(getPageText(detail)).toContain(
    '2026-09-01 1.1 km 2 2026-09-02 1.1 km 0 2026-09-03 0.0 km 1',
  );
  expect(getPageText(detail)).toContain(`${getCategoryLabel('meal', 'ko')} 2`);
  expect(getPageText(list)).toContain(
    `2.3 km ${t('projects.recordCounts', { pinCount: 3, photoCount: 1 })}`,
  );
  expect(rows).toMatchObject([
    {
      [`${t('projects.length')} (km)`]: '2.3',
      [t('projects.points')]: '208',
      [t('projects.pins')]: '3',
      [t('projects.photos')]: '1',
      [getCategoryLabel('meal', 'ko')]: '2',
      [getCategoryLabel('hazard', 'ko')]: '1',
      [t('projects.lengthPerDay')]: '2026-09-01: 1.1 km; 2026-09-02: 1.1 km; 2026-09-03: 0.0 km',
    },
  ]);
  for (const privateValue of ['Private note', pin.memo, photo.id, '43.57', '104.42']) {
    expect(detail.text + list.text + JSON.stringify(rows)).not.toContain(privateValue);
  }
});

test('the page and the CSV file report the part of the length that was not recorded', async () => {
  const { id } = await storeProject(backend.client);
  await storePoints(backend.client, [
    ...buildPoints(id, 10),
    ...buildPoints(id, 10, { firstIndex: 1000 }),
  ]);

  const text = await backend.office.readPageText(`/admin/projects/${id}`);

  const expectedLength = `11.2 km ${t('projects.gapNote', { distance: '11.0 km' })}`;
  expect(text).toContain(`${t('projects.length')} ${expectedLength}`);
  expect(text).toContain(`2026-09-01 ${expectedLength}`);
  expect(await downloadRows()).toMatchObject([{ [`${t('projects.gapLength')} (km)`]: '11' }]);
});

test('a length has the digit groups and the unit that the app shows', async () => {
  const { id } = await storeProject(backend.client);
  await storePoints(backend.client, [
    ...buildPoints(id, 1),
    ...buildPoints(id, 1, { firstIndex: 100_000 }),
  ]);
  const manager = await openConsole(backend, 'document_manager');
  expect(await manager.readPageText(`/admin/projects/${id}?ui_locales=mn`)).toContain('1,112.0 км');
});

test('only a filtered list offers to clear the filter', async () => {
  await storeProject(backend.client);
  const { office } = backend;
  expect(await office.readPageText(`/admin/projects${getOwnerQuery()}`)).toContain(
    t('console.clearFilter'),
  );
  expect(await office.readPageText('/admin/projects?page=1')).not.toContain(
    t('console.clearFilter'),
  );
});

test.each([
  [{}, ['Хөвсгөл', 'Өмнөговь']],
  [{ status: 'ended' }, ['Өмнөговь']],
  [{ search: 'ХӨВС' }, ['Хөвсгөл']],
  [{ fromDate: '2026-09-09', toDate: '2026-10-01' }, ['Хөвсгөл', 'Өмнөговь']],
  [{ fromDate: '2026-09-10', status: '' }, ['Хөвсгөл']],
  [{ toDate: '2026-08-31' }, []],
])(
  'the filter %j selects the same projects in the list and in the CSV file',
  async (filter, expectedNames) => {
    await storeProject(backend.client, { name: 'Өмнөговь', status: 'ended' });
    await storeProject(backend.client, {
      name: 'Хөвсгөл',
      startDate: '2026-10-01',
      endDate: '2026-10-05',
    });
    const deleted = await storeProject(backend.client, { name: 'Тэрэлж' });
    await backend.client.post('/sync/projects', { projects: [buildTombstone(deleted)] });

    const text = await backend.office.readPageText(`/admin/projects${getOwnerQuery(filter)}`);

    expect(text.match(/Өмнөговь|Хөвсгөл|Тэрэлж/g) ?? []).toEqual(expectedNames);
    expect((await downloadRows(filter)).map(row => row[t('projects.name')])).toEqual(expectedNames);
  },
);

test('page links keep the filter, and the CSV file holds every page', async () => {
  await backend.client.post('/sync/projects', {
    projects: range(PAGE_SIZE + 1).map(() => buildProject()),
  });
  const { text } = await backend.office.openPage(`/admin/projects${getOwnerQuery()}`);

  expect(/rel="next" href="([^"]+)"/.exec(text)[1]).toContain(backend.client.account.id);
  expect(await downloadRows({ page: '2' })).toHaveLength(PAGE_SIZE + 1);
});

test.each(['=1+1', '+82 고비', '-Говь', '@SUM(A1)'])(
  'the CSV file keeps the name %s as text',
  async name => {
    await storeProject(backend.client, { name });
    expect((await downloadRows())[0][t('projects.name')]).toBe(`'${name}`);
  },
);

test.each(['?fromDate=2026-02-30', '?ownerId=1', '?search=a&search=b', '/1'])(
  'the invalid address /admin/projects%s gives an error page',
  async suffix => {
    const response = await backend.office.openPage(`/admin/projects${suffix}`);
    expect(response.status).toBe(400);
    expect(getPageText(response)).toContain(t('errors.invalidRequest'));
  },
);
