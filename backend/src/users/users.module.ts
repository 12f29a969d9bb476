import { Module } from '@nestjs/common';
import { SecurityModule } from '../security/security.module';
import { PasswordLinksController } from './password-links.controller';
import { PasswordLinksRepository } from './password-links.repository';
import { PasswordLinksService } from './password-links.service';
import { RegistrationController } from './registration.controller';
import { UserIdsRepository } from './user-ids.repository';
import { UserIdsService } from './user-ids.service';
import { UsersController } from './users.controller';
import { UsersRepository } from './users.repository';
import { UsersService } from './users.service';

@Module({
  imports: [SecurityModule],
  controllers: [UsersController, RegistrationController, PasswordLinksController],
  providers: [
    UsersRepository,
    UsersService,
    UserIdsRepository,
    UserIdsService,
    PasswordLinksRepository,
    PasswordLinksService,
  ],
  exports: [UsersRepository, UserIdsRepository, PasswordLinksService],
})
export class UsersModule {}
