import { Injectable } from '@nestjs/common';
import { parseForm } from '../pages/forms';
import { PageError } from '../pages/page.error';
import { credentialsSchema } from './credential.schemas';
import { verifyPassword } from './passwords';
import { ThrottleService } from './throttle.service';

export interface StoredCredentials {
  id: string;
  passwordHash: string;
  disabled: boolean;
}

export interface CredentialsRepository {
  findCredentials(email: string): Promise<StoredCredentials | null>;
}

@Injectable()
export class CredentialsService {
  constructor(private readonly throttle: ThrottleService) {}

  /** Returns the account's id. Only the correct password reveals that an account is disabled. */
  async authenticateForm(
    repository: CredentialsRepository,
    form: unknown,
    address: string,
  ): Promise<string> {
    const credentials = parseForm(credentialsSchema, form);
    const account = await repository.findCredentials(credentials.email);
    const isVerified = await this.throttle.limitPasswordAttempt(
      account?.id ?? credentials.email,
      address,
      () => verifyPassword(credentials.password, account?.passwordHash),
    );
    if (!account || !isVerified) throw new PageError(401, 'invalidCredentials');
    if (account.disabled) throw new PageError(403, 'accountDisabled');
    return account.id;
  }
}
