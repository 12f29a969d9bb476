import type { TestBackendOptions } from '../start-test-backend';
import { useTestBackend, type BackendContext } from '../use-test-backend';
import { OAuthClient } from './oauth-client';
import { openConsole, type PageClient } from './page-client';

export interface ConsoleContext extends BackendContext {
  /** Signed in to the console with the role administrator. */
  office: PageClient;
  oauth: OAuthClient;
}

/** Registers the Jest hooks that run one backend, with a console session, for the calling file. */
export function useConsole(options?: TestBackendOptions): ConsoleContext {
  const context = useTestBackend(options) as ConsoleContext;
  beforeAll(async () => {
    context.office = await openConsole(context);
    context.oauth = new OAuthClient(context);
  });
  return context;
}
