export interface ApiResponse<Body = unknown> {
  status: number;
  headers: Headers;
  bytes: Buffer;
  /** The parsed body of a JSON response. */
  body: Body;
}

export function createForm(
  fields: Record<string, string>,
  file?: Uint8Array,
  fileName = 'upload',
): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  if (file) form.append('file', new Blob([file as Uint8Array<ArrayBuffer>]), fileName);
  return form;
}

/** Sends requests as one account. A response of any status resolves. */
export class ApiClient {
  constructor(
    readonly url: string,
    readonly account: { id: string; accessToken: string },
  ) {}

  async sendRequest<Body>(path: string, options: RequestInit = {}): Promise<ApiResponse<Body>> {
    const { accessToken } = this.account;
    const response = await fetch(this.url + path, {
      redirect: 'manual',
      ...options,
      headers: {
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...options.headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = bytes.length > 0 && response.headers.get('Content-Type')?.includes('json');
    const body = isJson ? JSON.parse(bytes.toString()) : undefined;
    return { status: response.status, headers: response.headers, bytes, body };
  }

  get<Body>(path: string, headers?: Record<string, string>): Promise<ApiResponse<Body>> {
    return this.sendRequest(path, { headers });
  }

  post<Body>(path: string, body: unknown): Promise<ApiResponse<Body>> {
    return this.sendJsonText(path, JSON.stringify(body));
  }

  delete<Body>(path: string): Promise<ApiResponse<Body>> {
    return this.sendRequest(path, { method: 'DELETE' });
  }

  sendJsonText<Body>(
    path: string,
    body: string | Uint8Array,
    options: RequestInit = {},
  ): Promise<ApiResponse<Body>> {
    return this.sendRequest(path, {
      method: 'POST',
      body: body as RequestInit['body'],
      ...options,
      headers: { 'Content-Type': 'application/json', ...options.headers },
    });
  }

  uploadFile<Body>(
    path: string,
    ...form: Parameters<typeof createForm>
  ): Promise<ApiResponse<Body>> {
    return this.sendRequest(path, { method: 'POST', body: createForm(...form) });
  }
}

/** Returns the body of a 200 response and throws for any other status. */
export async function requireSuccess<Body>(request: Promise<ApiResponse<Body>>): Promise<Body> {
  const { status, body, bytes } = await request;
  if (status !== 200) throw new Error(`Expected status 200, got ${status}: ${bytes.toString()}`);
  return body;
}
