import { randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { User } from '@ovoo/core';
import { Configuration } from '../config/configuration';
import type { Transaction } from '../database/sql-executor';
import { PageError } from '../pages/page.error';
import { hashPassword } from '../security/passwords';
import { ThrottleService } from '../security/throttle.service';
import { PasswordLinksRepository } from './password-links.repository';

const LINK_LIFETIME_MS = 72 * 60 * 60_000;

export interface PasswordLink {
  url: string;
  expiresAt: string;
}

@Injectable()
export class PasswordLinksService {
  constructor(
    private readonly configuration: Configuration,
    private readonly links: PasswordLinksRepository,
    private readonly throttle: ThrottleService,
  ) {}

  async issueLink(transaction: Transaction, user: User): Promise<PasswordLink> {
    // Messengers cut a trailing "-" or "_" from a link, so the token is hexadecimal.
    const token = randomBytes(32).toString('hex');
    const expiresAt = new Date(Date.now() + LINK_LIFETIME_MS).toISOString();
    await this.links.upsertLink(transaction, user.id, token, expiresAt);
    const query = `ui_locales=${user.locale}&token=${token}`;
    return { url: `${this.configuration.publicUrl}/account/password?${query}`, expiresAt };
  }

  /** Does not consume the link, because messengers fetch it for a preview. */
  async getAccount(token: string): Promise<{ email: string }> {
    const account = await this.links.findAccount(token);
    if (!account) throw new PageError(410, 'invalidPasswordLink');
    return account;
  }

  async setPassword(token: string, password: string, address: string): Promise<void> {
    const link = await this.links.consumeLink(token, await hashPassword(password));
    if (!link) throw new PageError(410, 'invalidPasswordLink');
    // Whoever forgot a password has often reached the attempt limit as well.
    await this.throttle.trustClient(link.userId, address);
  }
}
