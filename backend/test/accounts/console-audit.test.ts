import { AdministratorsService } from '../../src/admin/administrators/administrators.service';
import { AUDIT_ACTIONS } from '../../src/admin/audit/audit.dto';
import { readAllTables } from '../inspect-storage';
import { buildDeletionRequest, buildProject, createPdf } from '../record-factories';
import { storeDocument, storeProject } from '../store-records';
import { createAdministrator, PageClient, t } from './page-client';
import { useConsole } from './use-console';

const backend = useConsole();

/** Stores the subjects of every console action, and returns a function for each action. */
async function prepareActions(office: PageClient) {
  const { client } = backend;
  const [applicant, rejected, disabled] = await Promise.all(
    [1, 2, 3].map(() => backend.createAccount({ approved: false })),
  );
  await backend.database.execute('UPDATE users SET disabled = true WHERE id = $1', [disabled.id]);
  const project = await storeProject(client);
  const document = await storeDocument(client, project.id);
  const request = buildDeletionRequest([project.id]);
  await client.post('/deletion-requests', request);
  const forms: [string, object?][] = [
    [`accounts/${applicant.id}/approve`, { role: 'staff' }],
    [`accounts/${rejected.id}/reject`],
    [`accounts/${client.account.id}/role`, { role: 'guide' }],
    [`accounts/${applicant.id}/password-link`],
    [`accounts/${applicant.id}/sign-out`],
    [`accounts/${applicant.id}/disable`],
    [`accounts/${disabled.id}/enable`],
    ['projects/new', { ...buildProject(), ownerId: client.account.id }],
    [`projects/${project.id}/documents/${document.id}/remove`],
    [`deletion-requests/${request.id}`, { confirmed: 'on', eraseAccount: 'on' }],
    ['sign-out'],
  ];
  return [
    () => office.openPage('/admin/projects.csv'),
    () => office.submitFile(`/admin/projects/${project.id}`, createPdf(), 'scan.pdf'),
    ...forms.map(
      ([path, fields]) =>
        () =>
          office.submitForm(`/admin/${path}`, fields),
    ),
  ];
}

test('the audit log shows every action with its administrator and subject', async () => {
  const credentials = await createAdministrator(backend);
  const office = new PageClient(backend);
  await office.signInToConsole(credentials);
  for (const runAction of await prepareActions(office)) await runAction();
  const administrators = backend.application.get(AdministratorsService);
  await administrators.saveAdministrator(credentials);
  await administrators.disableAdministrator(credentials.email);

  for (const action of AUDIT_ACTIONS) {
    const text = await backend.office.readPageText(`/admin/audit-log?action=${action}`);
    expect({ action, text }).toEqual({ action, text: expect.stringContaining(credentials.email) });
  }
  expect(await backend.office.readPageText('/admin/audit-log')).toContain(
    `${t('auditActions.account_approved')} ${t('roles.staff')} Бат ${credentials.email}`,
  );
});

test('no action takes effect when its audit entry cannot be written', async () => {
  const actions = await prepareActions(backend.office);
  const { console_sessions, ...expectedTables } = await readAllTables(backend.database);
  await backend.database.execute(
    'ALTER TABLE audit_entries ADD CONSTRAINT unwritable CHECK (false) NOT VALID',
  );
  try {
    for (const runAction of actions) expect((await runAction()).status).toBe(500);
  } finally {
    await backend.database.execute('ALTER TABLE audit_entries DROP CONSTRAINT unwritable');
  }
  expect(await readAllTables(backend.database)).toMatchObject(expectedTables);
});
