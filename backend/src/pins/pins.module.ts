import { Module } from '@nestjs/common';
import { MediaStorageModule } from '../media/media-storage.module';
import { ProjectsModule } from '../projects/projects.module';
import { PinsController } from './pins.controller';
import { PinsRepository } from './pins.repository';
import { PinsService } from './pins.service';

@Module({
  imports: [ProjectsModule, MediaStorageModule],
  controllers: [PinsController],
  providers: [PinsService, PinsRepository],
  exports: [PinsService, PinsRepository],
})
export class PinsModule {}
