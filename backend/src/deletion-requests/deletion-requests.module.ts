import { Module } from '@nestjs/common';
import { ProjectsModule } from '../projects/projects.module';
import { DeletionRequestsController } from './deletion-requests.controller';
import { DeletionRequestsRepository } from './deletion-requests.repository';
import { DeletionRequestsService } from './deletion-requests.service';

@Module({
  imports: [ProjectsModule],
  controllers: [DeletionRequestsController],
  providers: [DeletionRequestsService, DeletionRequestsRepository],
  exports: [DeletionRequestsService],
})
export class DeletionRequestsModule {}
