export interface NativeRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  body: unknown;
  timeoutMs: number;
}

/** The native networking layer. A test supplies its implementation. */
export const sendNativeRequest = jest.fn<
  Promise<{ status: number; text: string }>,
  [NativeRequest]
>();

/** The part of React Native's XMLHttpRequest that axios uses. Import it before axios. */
class MockXmlHttpRequest {
  readonly upload = new EventTarget();
  timeout = 0;
  status = 0;
  responseText = '';
  onloadend = () => {};
  onerror = () => {};
  onabort = () => {};
  private readonly request = { method: '', url: '', headers: {} as Record<string, string> };

  open(method: string, url: string) {
    Object.assign(this.request, { method, url });
  }

  setRequestHeader(name: string, value: string) {
    this.request.headers[name] = value;
  }

  getAllResponseHeaders() {
    return '';
  }

  abort() {
    this.onabort();
  }

  send(body: unknown) {
    sendNativeRequest({ ...this.request, body, timeoutMs: this.timeout }).then(
      ({ status, text }) => {
        this.upload.dispatchEvent(Object.assign(new Event('progress'), { loaded: 512 }));
        Object.assign(this, { status, responseText: text }).onloadend();
      },
      () => this.onerror(),
    );
  }
}

Object.assign(globalThis, { XMLHttpRequest: MockXmlHttpRequest });
