import { sendNativeRequest } from '../../../test/native/libraries/xmlHttpRequest';
import * as fs from '@dr.pogodin/react-native-fs';
import { fileTransfer } from './fileTransfer';

const JOB_ID = 7;
const REQUEST = {
  url: 'https://ovoo.example/media',
  headers: { Authorization: 'Bearer access' },
  filePath: '/records/여행 1.pdf',
  timeoutMs: 90_000,
  onProgress: jest.fn(),
};

describe('uploadFile', () => {
  const upload = { ...REQUEST, fields: { title: '확정서 Өмнөговь' }, mimeType: 'application/pdf' };

  test('sends the fields before the file and resolves for an error status', async () => {
    const append = jest.spyOn(FormData.prototype, 'append');
    sendNativeRequest.mockResolvedValueOnce({ status: 403, text: '{"code":"role_forbidden"}' });
    expect(await fileTransfer.uploadFile(upload)).toEqual({
      status: 403,
      body: '{"code":"role_forbidden"}',
    });
    expect(append.mock.calls).toEqual([
      ['title', '확정서 Өмнөговь'],
      [
        'file',
        {
          uri: 'file:///records/%EC%97%AC%ED%96%89%201.pdf',
          name: 'file',
          type: 'application/pdf',
        },
      ],
    ]);
    expect(sendNativeRequest.mock.lastCall?.[0]).toMatchObject({
      method: 'POST',
      headers: { Authorization: 'Bearer access', 'Content-Type': 'multipart/form-data' },
      body: expect.any(FormData),
      timeoutMs: 90_000,
    });
    expect(REQUEST.onProgress).toHaveBeenCalledWith(512);
  });

  test('rejects on abort', async () => {
    const controller = new AbortController();
    sendNativeRequest.mockReturnValueOnce(new Promise(() => {}));
    const result = fileTransfer.uploadFile({ ...upload, signal: controller.signal });
    controller.abort();
    await expect(result).rejects.toThrow('canceled');
  });
});

describe('downloadFile', () => {
  beforeEach(() => void jest.useFakeTimers());
  afterEach(() => void jest.useRealTimers());

  function startDownload(promise: Promise<fs.DownloadResultT>) {
    const controller = new AbortController();
    const nativeDownload = jest.mocked(fs.downloadFile).mockReturnValue({ jobId: JOB_ID, promise });
    const result = fileTransfer.downloadFile({ ...REQUEST, signal: controller.signal });
    return { result, controller, options: nativeDownload.mock.calls[0][0] };
  }

  test('resolves for an error status, reports progress and bypasses the HTTP cache', async () => {
    const { result, options } = startDownload(
      Promise.resolve({ jobId: JOB_ID, statusCode: 401, bytesWritten: 0, body: '{}' }),
    );
    options.progress?.({ jobId: JOB_ID, bytesWritten: 100, contentLength: 400 });
    expect(await result).toEqual({ status: 401, body: '{}' });
    expect(REQUEST.onProgress).toHaveBeenCalledWith(100);
    expect(options).toMatchObject({
      toFile: REQUEST.filePath,
      headers: REQUEST.headers,
      cacheable: false,
    });
    expect(jest.getTimerCount()).toBe(0);
  });

  test('rejects on a network error', async () => {
    const { result } = startDownload(Promise.reject(new Error('Connection reset')));
    await expect(result).rejects.toThrow('Connection reset');
  });

  test.each<[string, (download: ReturnType<typeof startDownload>) => void]>([
    ['exceeded timeoutMs 90000', () => jest.advanceTimersByTime(90_000)],
    ['was aborted', ({ controller }) => controller.abort()],
    ['was interrupted', ({ options }) => options.resumable?.({ jobId: JOB_ID })],
  ])('stops and rejects a native job that never settles and %s', async (cause, interrupt) => {
    const download = startDownload(new Promise(() => {}));
    interrupt(download);
    await expect(download.result).rejects.toThrow(cause);
    expect(fs.stopDownload).toHaveBeenCalledWith(JOB_ID);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('starts no job for an aborted signal', async () => {
    await expect(
      fileTransfer.downloadFile({ ...REQUEST, signal: AbortSignal.abort() }),
    ).rejects.toThrow('aborted');
    expect(fs.downloadFile).not.toHaveBeenCalled();
  });
});
