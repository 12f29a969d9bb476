import { Module } from '@nestjs/common';
import { CredentialsService } from './credentials.service';
import { ThrottleService } from './throttle.service';

@Module({
  providers: [CredentialsService, ThrottleService],
  exports: [CredentialsService, ThrottleService],
})
export class SecurityModule {}
