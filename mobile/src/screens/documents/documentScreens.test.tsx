import { detectMimeType, MAX_FILE_BYTES } from '@ovoo/core';
import { screen } from '@testing-library/react-native';
import { createSignedInPhone } from '../../../test/createTestPhone';
import { createScreenPhone } from '../../../test/screens/createScreenPhone';
import { getViewProps } from '../../../test/screens/fakeViews';
import type { ScreenPhone } from '../../../test/screens/ScreenPhone';
import { createPdf } from '../../../test/syncScenarios';
import { createJpeg } from '../../../test/testFiles';

async function openDocumentsTab(phone: ScreenPhone) {
  await phone.render();
  await phone.press(/^Gobi Day Tour/);
  await phone.press('확정서', 'tab');
}

async function openStaffDocumentsTab() {
  const phone = await createScreenPhone({ role: 'staff' });
  await phone.createProject();
  await phone.setConnected(false);
  await openDocumentsTab(phone);
  return phone;
}

function attachFile(phone: ScreenPhone, bytes: Uint8Array, fileName: string) {
  phone.device.documentPicker.enqueueSelection(bytes, fileName);
  return phone.press('확정서 첨부');
}

function listSharedFiles(phone: ScreenPhone) {
  return phone.device.shareSheet.sharedFiles.map(file => [
    file.fileName,
    detectMimeType(file.bytes),
  ]);
}

test('staff attach a PDF offline, page and zoom through it, and save it in both formats', async () => {
  const phone = await openStaffDocumentsTab();
  await attachFile(phone, await createPdf(), '여행 확정서.PDF'.normalize('NFD'));
  await phone.press(/^여행 확정서,/);

  await phone.runAction(() => getViewProps('PdfView').onPageChange(2, 3));
  expect(screen.getByText('2 / 3쪽')).toBeOnTheScreen();
  await phone.press('확대');
  expect(getViewProps('PdfView').scale).toBe(1.5);

  await phone.press('이미지로 저장');
  await phone.press('PDF로 저장');
  expect(listSharedFiles(phone)).toEqual([
    ['여행 확정서.png', 'image/png'],
    ['여행 확정서.pdf', 'application/pdf'],
  ]);

  await phone.runAction(() => getViewProps('PdfView').onError('password_required'));
  expect(screen.getByText(phone.t('errors.pdf_password_protected'))).toBeOnTheScreen();
});

test('the viewer shows an image that is attached in it, saves it as a PDF and removes it after confirmation', async () => {
  const phone = await openStaffDocumentsTab();
  await attachFile(phone, await createPdf(), 'Itinerary.pdf');
  await phone.press(/^Itinerary,/);

  await attachFile(phone, await createJpeg(), 'Voucher.jpg');
  expect(screen.getByRole('heading', { name: 'Voucher' })).toBeOnTheScreen();
  await phone.press('PDF로 저장');
  expect(listSharedFiles(phone)).toEqual([['Voucher.pdf', 'application/pdf']]);

  await phone.press('확정서 삭제');
  await phone.press('삭제');
  expect(screen.getByText('Itinerary')).toBeOnTheScreen();
  expect(screen.queryByText('Voucher')).not.toBeOnTheScreen();
});

test('a rejected file gets a message that names the cause', async () => {
  const phone = await openStaffDocumentsTab();
  const rejectedFiles = [
    { bytes: Buffer.alloc(0), code: 'file_empty' },
    { bytes: Buffer.alloc(MAX_FILE_BYTES + 1, '%PDF-'), code: 'file_too_large' },
    { bytes: Buffer.from('plain text'), code: 'media_type_unsupported' },
    { bytes: Buffer.from('%PDF-1.7 truncated'), code: 'pdf_unreadable' },
  ] as const;
  for (const { bytes, code } of rejectedFiles) {
    await attachFile(phone, bytes, 'document.pdf');
    expect(screen.getByText(phone.t(`errors.${code}`))).toBeOnTheScreen();
  }
  expect(screen.getByText('아직 확정서가 없습니다')).toBeOnTheScreen();
  expect(phone.device.crashReporter.errors).toEqual([]);
});

test('a guide cannot attach or remove, and can open a document after connecting once', async () => {
  const staffPhone = await createSignedInPhone({ role: 'staff' });
  staffPhone.device.documentPicker.enqueueSelection(await createPdf(), 'Itinerary.pdf');
  await staffPhone.user.documents.attachDocument((await staffPhone.createProject()).id);
  await staffPhone.user.sync.syncNow();
  const { server, account } = staffPhone;
  account.role = 'guide';
  const phone = await createScreenPhone({ server, account, isSignedIn: false });
  phone.device.network.injectFault('lost_request', { route: /^GET \/media/ });
  await phone.signIn(account);
  await phone.setConnected(false);
  phone.device.network.clearFaults();

  await openDocumentsTab(phone);
  expect(screen.queryByLabelText(/확정서 (첨부|삭제)/)).not.toBeOnTheScreen();
  await phone.press('Itinerary, 인터넷에 한 번 연결하면 볼 수 있습니다');
  expect(screen.getByText('인터넷에 한 번 연결하면 볼 수 있습니다')).toBeOnTheScreen();
  expect(screen.queryByLabelText('PDF로 저장')).not.toBeOnTheScreen();

  await phone.runAction(() => phone.setConnected(true));
  expect(getViewProps('PdfView').accessibilityLabel).toBe('Itinerary');
  expect(screen.queryByLabelText(/확정서 (첨부|삭제)/)).not.toBeOnTheScreen();
});
