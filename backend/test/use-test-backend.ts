import { ApiClient } from './api-client';
import { startTestBackend, type TestBackend, type TestBackendOptions } from './start-test-backend';

export interface BackendContext extends TestBackend {
  /** A staff account that is new for each test. */
  client: ApiClient;
}

/** Registers the Jest hooks that run one backend for the calling test file. */
export function useTestBackend(options?: TestBackendOptions): BackendContext {
  const context = {} as BackendContext;
  beforeAll(async () => {
    Object.assign(context, await startTestBackend(options));
  });
  beforeEach(async () => {
    context.client = new ApiClient(context.url, await context.createAccount({ role: 'staff' }));
  });
  afterAll(() => context.dispose());
  return context;
}
