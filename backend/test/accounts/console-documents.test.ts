import { PDFDocument } from '@cantoo/pdf-lib';
import { MAX_FILE_BYTES, type ConfirmationDocument } from '@ovoo/core';
import { listMediaFiles } from '../inspect-storage';
import { buildTombstone, createPdf } from '../record-factories';
import { storeProject } from '../store-records';
import { waitUntil } from '../wait-until';
import { generateCredentials, getPageText, t } from './page-client';
import { useConsole } from './use-console';

const backend = useConsole();

async function listDocuments(projectId: string): Promise<ConfirmationDocument[]> {
  return (await backend.client.get(`/projects/${projectId}/documents`)).body.documents;
}

async function createEncryptedPdf(passwordKind: 'userPassword' | 'ownerPassword') {
  const pdf = await PDFDocument.create();
  pdf.addPage();
  pdf.encrypt({ [passwordKind]: generateCredentials().password });
  return Buffer.from(await pdf.save());
}

describe('new draft', () => {
  const fields = { name: '고비 4박 5일', startDate: '2026-09-01', endDate: '2026-09-05' };

  function submitDraft(overrides: object = {}) {
    return backend.office.submitForm('/admin/projects/new', {
      ...fields,
      ownerId: backend.client.account.id,
      ...overrides,
    });
  }

  test('reaches its owner, and its page opens for the document', async () => {
    const { headers } = await submitDraft();
    const { projects } = (await backend.client.get('/projects')).body;
    expect(projects).toMatchObject([{ ...fields, status: 'draft' }]);
    expect(headers.location).toBe(`/admin/projects/${projects[0].id}`);
  });

  test.each([
    ['ownerId', ''],
    ['name', ' '],
    ['startDate', ''],
    ['endDate', '2026-08-31'],
  ])('with %s %p names the field and keeps the other values', async (fieldName, value) => {
    const response = await submitDraft({ [fieldName]: value });
    expect(getPageText(response)).toContain(t(`fieldErrors.${fieldName}`));
    expect(response.text).toContain(
      `value="${fieldName === 'name' ? fields.endDate : fields.name}"`,
    );
    expect((await backend.client.get('/projects')).body.projects).toEqual([]);
  });

  test('is refused for an unapproved account', async () => {
    const { id } = await backend.createAccount({ approved: false });
    expect(getPageText(await submitDraft({ ownerId: id }))).toContain(t('fieldErrors.ownerId'));
  });
});

describe('document', () => {
  let projectId: string;
  let projectPath: string;

  beforeEach(async () => {
    projectId = (await storeProject(backend.client)).id;
    projectPath = `/admin/projects/${projectId}`;
  });

  test('takes its title from the file name, and shows when the owner has downloaded it', async () => {
    const file = createPdf();
    await backend.office.submitFile(projectPath, file, '여행 확정서 Өмнөговь.PDF'.normalize('NFD'));
    const [{ id, title }] = await listDocuments(projectId);
    expect(title).toBe('여행 확정서 Өмнөговь');
    expect(await backend.office.readPageText(projectPath)).toContain(t('documents.notDownloaded'));

    expect((await backend.client.get(`/media/${id}`)).bytes).toEqual(file);
    const downloadedLabel = t('documents.downloaded', { downloadedAt: '' });
    await waitUntil(async () =>
      (await backend.office.readPageText(projectPath)).includes(downloadedLabel),
    );
  });

  test('is removed with its file after a confirmation, and leaves a tombstone', async () => {
    await backend.office.submitFile(projectPath, createPdf(), 'scan.pdf', 'Ger camp');
    const [{ id }] = await listDocuments(projectId);
    const removalPath = `${projectPath}/documents/${id}/remove`;
    expect(await backend.office.readPageText(removalPath)).toContain('Ger camp');

    expect((await backend.office.submitForm(removalPath)).status).toBe(303);
    expect(await listDocuments(projectId)).toMatchObject([{ id, deleted: true }]);
    expect((await listMediaFiles(backend.configuration.mediaDirectory)).join()).not.toContain(
      `projects/${projectId}`,
    );
  });

  test.each([
    ['fileEmpty', () => Buffer.alloc(0), ''],
    ['fileUnsupported', () => Buffer.from('plain text'), ''],
    ['fileTooLarge', () => createPdf(MAX_FILE_BYTES + 1), ''],
    ['filePasswordProtected', () => createEncryptedPdf('userPassword'), ''],
    ['title', () => createPdf(), 'x'.repeat(201)],
  ])('is rejected in its form with the message %s', async (messageKey, createFile, title) => {
    const text = getPageText(
      await backend.office.submitFile(projectPath, await createFile(), 'scan.pdf', title),
    );
    expect(text).toContain(t(`fieldErrors.${messageKey}`));
    expect(text).toContain(t('documents.assign'));
    expect(await listDocuments(projectId)).toEqual([]);
  });

  test('is accepted when its password only restricts editing', async () => {
    await backend.office.submitFile(
      projectPath,
      await createEncryptedPdf('ownerPassword'),
      'ticket.pdf',
    );
    expect(await listDocuments(projectId)).toMatchObject([{ title: 'ticket' }]);
  });

  test('has a warning on its page while the owner is disabled and cannot receive it', async () => {
    const warning = t('accounts.disabledNotice');
    expect(await backend.office.readPageText(projectPath)).not.toContain(warning);
    await backend.office.submitForm(`/admin/accounts/${backend.client.account.id}/disable`);
    expect(await backend.office.readPageText(projectPath)).toContain(warning);
  });

  test('is required by its form', async () => {
    expect(getPageText(await backend.office.submitForm(projectPath))).toContain(
      t('fieldErrors.fileMissing'),
    );
  });

  test('cannot be assigned to a project that was deleted meanwhile', async () => {
    await backend.client.post('/sync/projects', { projects: [buildTombstone({ id: projectId })] });
    const response = await backend.office.submitFile(projectPath, createPdf(), 'scan.pdf');
    expect(response.status).toBe(404);
    expect(getPageText(response)).toContain(t('errors.notFound'));
  });
});
