import { Module } from '@nestjs/common';
import { ProjectsModule } from '../projects/projects.module';
import { PointsController } from './points.controller';
import { PointsRepository } from './points.repository';
import { PointsService } from './points.service';
import { RouteDaysRepository } from './route-days.repository';
import { RouteLengthsService } from './route-lengths.service';

@Module({
  imports: [ProjectsModule],
  controllers: [PointsController],
  providers: [PointsService, PointsRepository, RouteLengthsService, RouteDaysRepository],
  exports: [RouteLengthsService],
})
export class PointsModule {}
