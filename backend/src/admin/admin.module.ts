import { Module } from '@nestjs/common';
import { AdministratorsRepository } from './administrators/administrators.repository';
import { AdministratorsService } from './administrators/administrators.service';
import { AuditRepository } from './audit/audit.repository';

@Module({ providers: [AdministratorsRepository, AdministratorsService, AuditRepository] })
export class AdminModule {}
