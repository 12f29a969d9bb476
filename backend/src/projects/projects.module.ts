import { Module } from '@nestjs/common';
import { MediaStorageModule } from '../media/media-storage.module';
import { ProjectAccessService } from './project-access.service';
import { ProjectDeletionsRepository } from './project-deletions.repository';
import { ProjectsController } from './projects.controller';
import { ProjectsRepository } from './projects.repository';
import { ProjectsService } from './projects.service';

@Module({
  imports: [MediaStorageModule],
  controllers: [ProjectsController],
  providers: [
    ProjectsService,
    ProjectAccessService,
    ProjectsRepository,
    ProjectDeletionsRepository,
  ],
  exports: [ProjectsService, ProjectAccessService, ProjectsRepository, ProjectDeletionsRepository],
})
export class ProjectsModule {}
