import type {
  AuthorizationBrowser,
  AuthorizationGrant,
  AuthorizationRequest,
} from '../../mobile/src/device';
import type { ObservableFlag } from './ObservableFlag';
import { submitSignInForm, type Login } from './submitSignInForm';

export class FakeAuthorizationBrowser implements AuthorizationBrowser {
  /** What the user types into the hosted page. With null, the user closes the page. */
  login: Login | null = null;
  readonly requests: AuthorizationRequest[] = [];

  constructor(private readonly connection: ObservableFlag) {}

  /** The user also closes a page that does not load or that rejects the login. */
  async requestAuthorization(request: AuthorizationRequest): Promise<AuthorizationGrant | null> {
    this.requests.push(request);
    if (!this.login || !this.connection.getValue()) return null;
    return submitSignInForm(request, this.login);
  }
}
