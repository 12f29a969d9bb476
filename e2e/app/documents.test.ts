import { colorString, PDFDocument } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import { expect, test } from '../support/fixtures';
import { countImagePixels } from '../support/pixels';

const PAGE_COLORS = ['#cc3300', '#0033cc'] as const;
const PNG_SIGNATURE = '89504e470d0a1a0a';
const TITLE = '여행 확정서 Өмнөговь';

/** The upper half of each 400x600 pt page has that page's color. */
async function createPdf() {
  const pdf = await PDFDocument.create();
  for (const color of PAGE_COLORS) {
    pdf
      .addPage([400, 600])
      .drawRectangle({ y: 300, width: 400, height: 300, color: colorString(color).rgb });
  }
  return Buffer.from(await pdf.save());
}

test.use({ userFields: { role: 'staff' } });

test('acceptance 9: a PDF attached online renders offline and saves as a PNG of its first page', async ({
  app,
  panel,
  user,
}) => {
  const file = {
    name: `${TITLE}.PDF`.normalize('NFD'),
    mimeType: 'application/pdf',
    buffer: await createPdf(),
  };
  await app.signIn(user);
  await app.createProject('Gobi Day Tour');
  await app.openProject('Gobi Day Tour');
  await app.openProjectTab('documents');
  await app.pickFiles(app.t('documents.attach'), file);
  await expect(app.getRow(TITLE)).toBeVisible();
  await app.goBack();
  await app.waitUntilSynced();

  await panel.setOffline(true);
  await panel.getButton('Restart app').click();
  await app.openProject('Gobi Day Tour');
  await app.openProjectTab('documents');
  await app.getRow(TITLE).click();

  await expect(
    app.getText(app.t('documents.pageNumber', { pageNumber: 1, pageCount: 2 })),
  ).toBeVisible();
  const viewer = app.screen.getByRole('document', { name: TITLE });
  await expect
    .poll(async () => countImagePixels(await viewer.screenshot(), PAGE_COLORS[0]))
    .toBeGreaterThan(50_000);

  const { fileName, bytes } = await app.readSharedFile(app.t('documents.saveAsImage'));
  const { width, height } = await sharp(bytes).metadata();
  expect(fileName).toBe(`${TITLE}.png`);
  expect(bytes.toString('hex', 0, 8)).toBe(PNG_SIGNATURE);
  expect({ width, height }).toEqual({ width: 1_200, height: 1_800 });
  const upperHalf = await sharp(bytes).extract({ left: 0, top: 0, width, height: 900 }).toBuffer();
  expect(await countImagePixels(upperHalf, PAGE_COLORS[0])).toBe(width * 900);
});
