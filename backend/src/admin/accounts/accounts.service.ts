import { Injectable } from '@nestjs/common';
import type { UserRole } from '@ovoo/core';
import { DatabaseService } from '../../database/database.service';
import type { Transaction } from '../../database/sql-executor';
import { PageError, requireFound } from '../../pages/page.error';
import { PasswordLinksService, type PasswordLink } from '../../users/password-links.service';
import { AuditRepository, type NewAuditEntry } from '../audit/audit.repository';
import type { AccountStatus } from './accounts.dto';
import { AccountsRepository, type Account } from './accounts.repository';

/** Who acts on which account. */
export interface AccountCommand {
  administratorId: string;
  accountId: string;
}

@Injectable()
export class AccountsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly accounts: AccountsRepository,
    private readonly passwordLinks: PasswordLinksService,
    private readonly audit: AuditRepository,
  ) {}

  async getAccount(id: string): Promise<Account> {
    return requireFound(await this.accounts.findAccount(id));
  }

  approveAccount(command: AccountCommand, role: UserRole): Promise<void> {
    return this.runAction(
      { ...command, action: 'account_approved', role },
      ['pending'],
      transaction => this.accounts.grantRole(transaction, command.accountId, role),
    );
  }

  /** A pending account has no records, so it is deleted and its address can register again. */
  rejectAccount(command: AccountCommand): Promise<void> {
    return this.runAction({ ...command, action: 'account_rejected' }, ['pending'], transaction =>
      this.accounts.deleteAccount(transaction, command.accountId),
    );
  }

  changeRole(command: AccountCommand, role: UserRole): Promise<void> {
    return this.runAction({ ...command, action: 'role_changed', role }, ['active'], transaction =>
      this.accounts.grantRole(transaction, command.accountId, role),
    );
  }

  /** Revokes the sessions too, so that enabling the account does not sign a lost phone in again. */
  disableAccount(command: AccountCommand): Promise<void> {
    return this.runAction(
      { ...command, action: 'account_disabled' },
      ['pending', 'active'],
      async transaction => {
        await this.accounts.updateDisabled(transaction, command.accountId, true);
        await this.accounts.revokeSessions(transaction, command.accountId);
      },
    );
  }

  enableAccount(command: AccountCommand): Promise<void> {
    return this.runAction({ ...command, action: 'account_enabled' }, ['disabled'], transaction =>
      this.accounts.updateDisabled(transaction, command.accountId, false),
    );
  }

  signOutDevices(command: AccountCommand): Promise<void> {
    return this.runAction(
      { ...command, action: 'devices_signed_out' },
      ['pending', 'active'],
      transaction => this.accounts.revokeSessions(transaction, command.accountId),
    );
  }

  issuePasswordLink(command: AccountCommand): Promise<PasswordLink> {
    return this.runAction(
      { ...command, action: 'password_link_issued' },
      ['pending', 'active'],
      (transaction, account) => this.passwordLinks.issueLink(transaction, account),
    );
  }

  /** `allowedStatuses` rejects a form that another administrator's action has made stale. */
  private runAction<Result>(
    entry: NewAuditEntry & AccountCommand,
    allowedStatuses: AccountStatus[],
    applyChange: (transaction: Transaction, account: Account) => Promise<Result>,
  ): Promise<Result> {
    return this.database.runTransaction(async transaction => {
      const account = requireFound(await this.accounts.lockAccount(transaction, entry.accountId));
      if (!allowedStatuses.includes(account.status))
        throw new PageError(409, 'accountStateChanged');
      const result = await applyChange(transaction, account);
      await this.audit.insertEntry(transaction, entry);
      return result;
    });
  }
}
