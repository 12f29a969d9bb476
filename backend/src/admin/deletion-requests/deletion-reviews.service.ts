import { Injectable } from '@nestjs/common';
import { partition } from 'es-toolkit';
import { DatabaseService } from '../../database/database.service';
import { DeletionRequestsService } from '../../deletion-requests/deletion-requests.service';
import { FileCleanupService } from '../../media/file-cleanup.service';
import { requireFound } from '../../pages/page.error';
import { UserIdsRepository } from '../../users/user-ids.repository';
import { AccountsRepository } from '../accounts/accounts.repository';
import { AuditRepository } from '../audit/audit.repository';
import { ProjectReportsRepository } from '../projects/project-reports.repository';
import { DeletionReviewsRepository } from './deletion-reviews.repository';

@Injectable()
export class DeletionReviewsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly reviews: DeletionReviewsRepository,
    private readonly projects: ProjectReportsRepository,
    private readonly accounts: AccountsRepository,
    private readonly userIds: UserIdsRepository,
    private readonly deletionRequests: DeletionRequestsService,
    private readonly fileCleanup: FileCleanupService,
    private readonly audit: AuditRepository,
  ) {}

  /** Returns what the request covers, and what erasing the account would erase in addition. */
  async getReview(requestId: string): Promise<object> {
    const request = requireFound(await this.reviews.findRequest(this.database, requestId));
    const coveredIds = new Set(request.projectIds);
    const [projects, otherProjects] = partition(
      await this.projects.listOwnedProjects(request.userId),
      project => coveredIds.has(project.id),
    );
    return {
      request,
      projects,
      otherProjects,
      recordingProjects: projects.filter(project => project.status === 'recording'),
      softDeleted: await this.reviews.countSoftDeletedRecords(request.userId),
    };
  }

  /** A completed request is accepted again, so the account can be erased after its phone has synced. */
  async completeRequest(
    administratorId: string,
    requestId: string,
    { eraseAccount }: { eraseAccount: boolean },
  ): Promise<void> {
    const { userId } = requireFound(await this.reviews.findRequest(this.database, requestId));
    const entry = { administratorId, accountId: userId };
    await this.database.runTransaction(async transaction => {
      // The status is read under the lock, so concurrent submissions complete the request once.
      await this.accounts.lockAccount(transaction, userId);
      const { status } = requireFound(await this.reviews.findRequest(transaction, requestId));
      if (status === 'sent') {
        await this.deletionRequests.completeRequest(transaction, requestId);
        await this.audit.insertEntry(transaction, { ...entry, action: 'deletion_completed' });
      }
      if (eraseAccount) {
        await this.deletionRequests.eraseUserRecords(transaction, userId);
        await this.accounts.deleteAccount(transaction, userId);
        await this.userIds.markErased(transaction, userId);
        await this.audit.insertEntry(transaction, { ...entry, action: 'account_erased' });
      }
    });
    await this.fileCleanup.deletePendingFiles();
  }
}
