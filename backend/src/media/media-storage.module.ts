import { Module } from '@nestjs/common';
import { FileCleanupService } from './file-cleanup.service';
import { MediaFilesRepository } from './media-files.repository';
import { MediaStorageService } from './media-storage.service';

@Module({
  providers: [MediaStorageService, FileCleanupService, MediaFilesRepository],
  exports: [MediaStorageService, FileCleanupService],
})
export class MediaStorageModule {}
