import axios, {
  type AxiosAdapter,
  AxiosError,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import type { FileTransfer, NetworkState, TransferRequest } from '../../../mobile/src/device';
import { createGzipAdapter } from '../../fakes/createGzipAdapter';
import type { Simulator } from '../simulator/Simulator';
import type { BrowserFileSystem } from './BrowserFileSystem';

export function createNetworkState(simulator: Simulator): NetworkState {
  const isConnected = (): boolean => navigator.onLine && !simulator.settings.getState().isOffline;
  // The browser's own offline mode counts too; an empty update makes the watchers read it.
  window.ononline = window.onoffline = () => simulator.system.updateState({});
  return { isConnected, subscribe: listener => simulator.watchValue(isConnected, listener) };
}

/** Fails every request while the phone is offline, including the ones in flight. */
export function createHttpAdapter(network: NetworkState): AxiosAdapter {
  const sendRequest = createGzipAdapter(axios.getAdapter('xhr'));
  return config =>
    new Promise((resolve, reject) => {
      const rejectAsOffline = (): void =>
        reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
      if (!network.isConnected()) return rejectAsOffline();
      const unsubscribe = network.subscribe(rejectAsOffline);
      sendRequest(config).finally(unsubscribe).then(resolve, reject);
    });
}

export function createFileTransfer(
  simulator: Simulator,
  adapter: AxiosAdapter,
  fileSystem: BrowserFileSystem,
): FileTransfer {
  function sendRequest<Body>(
    { url, headers, timeoutMs: timeout, signal }: TransferRequest,
    config: AxiosRequestConfig,
  ): Promise<AxiosResponse<Body>> {
    simulator.pendingTransferCount += 1;
    return axios
      .request<Body>({ adapter, url, headers, timeout, signal, validateStatus: null, ...config })
      .finally(() => (simulator.pendingTransferCount -= 1));
  }

  return {
    async uploadFile(request) {
      const blob = await fileSystem.readBlob(request.filePath);
      const file = new Blob([blob], { type: request.mimeType });
      const { status, data } = await sendRequest<string>(request, {
        method: 'POST',
        data: axios.toFormData({ ...request.fields, file }),
        responseType: 'text',
        onUploadProgress: ({ loaded }) => request.onProgress?.(loaded),
      });
      return { status, body: data };
    },

    async downloadFile(request) {
      const { status, data } = await sendRequest<Blob>(request, {
        responseType: 'blob',
        onDownloadProgress: ({ loaded }) => request.onProgress?.(loaded),
      });
      if (status !== 200) return { status, body: await data.text() };
      await fileSystem.writeBlob(request.filePath, data);
      return { status, body: '' };
    },
  };
}
