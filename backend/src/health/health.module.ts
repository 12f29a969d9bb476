import { Module } from '@nestjs/common';
import { MediaStorageModule } from '../media/media-storage.module';
import { HealthController } from './health.controller';
import { HealthService } from './health.service';

@Module({
  imports: [MediaStorageModule],
  controllers: [HealthController],
  providers: [HealthService],
})
export class HealthModule {}
