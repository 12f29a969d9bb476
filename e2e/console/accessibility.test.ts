import { randomUUID } from 'node:crypto';
import { buildPoints, createPdf } from '../../backend/test/record-factories';
import { findViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { AUTHORIZATION_PATH, BackendPage } from './BackendPage';

// The longest allowed name, with markup and no space at which to wrap.
const LONG_NAME = '<img/src=x>'.padEnd(80, 'Ө');

const VARIANTS = [
  { locale: 'ko', colorScheme: 'light', width: 1280 },
  { locale: 'mn', colorScheme: 'dark', width: 360 },
] as const;

test.use({ userFields: { displayName: LONG_NAME } });

for (const { locale, colorScheme, width } of VARIANTS) {
  test(`every backend page passes axe and fits ${width} px in ${locale}, ${colorScheme}`, async ({
    page,
    server,
    user,
  }) => {
    const office = new BackendPage(page, server.apiUrl, locale);
    const policyViolations: string[] = [];
    page.on('console', message => {
      if (message.text().includes('Content Security Policy')) policyViolations.push(message.text());
    });
    await page.setViewportSize({ width, height: 640 });
    await page.emulateMedia({ colorScheme });

    async function checkPage(path?: string): Promise<void> {
      if (path) await office.openPath(path);
      const layout = await page.evaluate(() => ({
        overflowPx: document.documentElement.scrollWidth - document.documentElement.clientWidth,
        imageCount: document.images.length,
      }));
      expect
        .soft({ ...layout, violations: await findViolations(page) }, page.url())
        .toEqual({ overflowPx: 0, imageCount: 0, violations: [] });
    }

    const uploader = await server.createUploader(user);
    const projectId = await uploader.createProject({
      name: LONG_NAME,
      startDate: '2026-09-01',
      endDate: '2026-09-09',
      status: 'recording',
    });
    const points = buildPoints(projectId, 100);
    await uploader.addPoints(points);
    await uploader.createPin(points[0], 'restroom', '');
    const applicant = await server.createUser({ approved: false });
    const requestId = randomUUID();
    await server.queryRows(
      'INSERT INTO deletion_requests (id, user_id, project_ids, requested_at) VALUES ($1, $2, $3, now())',
      [requestId, user.id, [projectId]],
    );

    await office.openPath(AUTHORIZATION_PATH);
    await office.pressControl('signIn.submit');
    await checkPage();
    await office.pressControl('registration.title');
    await office.pressControl('registration.submit');
    await checkPage();
    await checkPage('/account/registered');
    await checkPage('/admin/sign-in');

    await office.signIn(await server.createAdministrator());
    await checkPage();
    await office.openPath(`/admin/projects/${projectId}`);
    await office.assignDocument(`${'Ө'.repeat(200)}.pdf`, createPdf());
    await checkPage();
    await office.pressControl('documents.remove');
    await checkPage();
    for (const path of [
      `projects?ownerId=${user.id}`,
      `projects?ownerId=${applicant.id}`,
      'projects/new',
      'deletion-requests',
      `deletion-requests/${requestId}`,
      'audit-log',
      'unknown',
      `accounts/${applicant.id}`,
      `accounts/${user.id}/disable`,
      `accounts/${user.id}/sign-out`,
      `accounts/${user.id}`,
    ]) {
      await checkPage(`/admin/${path}`);
    }

    await office.pressControl('accounts.issuePasswordLink');
    await checkPage();
    await checkPage(await office.getField('accounts.passwordLink').inputValue());
    await office.getField('fields.password').fill(user.password);
    await office.getField('fields.passwordConfirmation').fill(user.password);
    await office.pressControl('passwordLink.submit');
    await expect(page.getByRole('heading')).toHaveText(office.t('passwordLink.completedTitle'));
    await checkPage();
    expect(policyViolations).toEqual([]);
  });
}
