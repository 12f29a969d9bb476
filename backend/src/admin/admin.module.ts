import { Module } from '@nestjs/common';
import { DeletionRequestsModule } from '../deletion-requests/deletion-requests.module';
import { DocumentsModule } from '../documents/documents.module';
import { MediaModule } from '../media/media.module';
import { PinsModule } from '../pins/pins.module';
import { PointsModule } from '../points/points.module';
import { ProjectsModule } from '../projects/projects.module';
import { SecurityModule } from '../security/security.module';
import { UsersModule } from '../users/users.module';
import { AccountActionsController } from './accounts/account-actions.controller';
import { AccountsController } from './accounts/accounts.controller';
import { AccountsRepository } from './accounts/accounts.repository';
import { AccountsService } from './accounts/accounts.service';
import { AdministratorsRepository } from './administrators/administrators.repository';
import { AdministratorsService } from './administrators/administrators.service';
import { ConsoleSessionsController } from './administrators/console-sessions.controller';
import { ConsoleSessionsService } from './administrators/console-sessions.service';
import { AuditController } from './audit/audit.controller';
import { AuditRepository } from './audit/audit.repository';
import { ConsoleHomeController } from './console-home.controller';
import { DeletionReviewsController } from './deletion-requests/deletion-reviews.controller';
import { DeletionReviewsRepository } from './deletion-requests/deletion-reviews.repository';
import { DeletionReviewsService } from './deletion-requests/deletion-reviews.service';
import { DocumentAssignmentsController } from './projects/document-assignments.controller';
import { DraftsController } from './projects/drafts.controller';
import { ProjectActionsService } from './projects/project-actions.service';
import { ProjectReportsController } from './projects/project-reports.controller';
import { ProjectReportsRepository } from './projects/project-reports.repository';
import { ProjectReportsService } from './projects/project-reports.service';

@Module({
  imports: [
    SecurityModule,
    UsersModule,
    ProjectsModule,
    PointsModule,
    PinsModule,
    MediaModule,
    DocumentsModule,
    DeletionRequestsModule,
  ],
  // Routes match in this order: /projects/new precedes /projects/:id, and the wildcard is last.
  controllers: [
    ConsoleSessionsController,
    AccountsController,
    AccountActionsController,
    DraftsController,
    ProjectReportsController,
    DocumentAssignmentsController,
    DeletionReviewsController,
    AuditController,
    ConsoleHomeController,
  ],
  providers: [
    AccountsRepository,
    AccountsService,
    AdministratorsRepository,
    AdministratorsService,
    AuditRepository,
    ConsoleSessionsService,
    DeletionReviewsRepository,
    DeletionReviewsService,
    ProjectActionsService,
    ProjectReportsRepository,
    ProjectReportsService,
  ],
})
export class AdminModule {}
