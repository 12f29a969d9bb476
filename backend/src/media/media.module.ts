import { Module } from '@nestjs/common';
import { PinsModule } from '../pins/pins.module';
import { ProjectsModule } from '../projects/projects.module';
import { MediaDownloadService } from './media-download.service';
import { MediaStorageModule } from './media-storage.module';
import { MediaWriterService } from './media-writer.service';
import { MediaController } from './media.controller';
import { MediaRepository } from './media.repository';
import { MediaService } from './media.service';

@Module({
  imports: [MediaStorageModule, ProjectsModule, PinsModule],
  controllers: [MediaController],
  providers: [MediaService, MediaDownloadService, MediaWriterService, MediaRepository],
  exports: [MediaStorageModule, MediaWriterService, MediaRepository],
})
export class MediaModule {}
