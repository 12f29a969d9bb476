import { Module } from '@nestjs/common';
import { SecurityModule } from '../security/security.module';
import { PasswordLinksController } from './password-links.controller';
import { PasswordLinksRepository } from './password-links.repository';
import { PasswordLinksService } from './password-links.service';
import { RegistrationController } from './registration.controller';
import { UsersController } from './users.controller';
import { UsersRepository } from './users.repository';
import { UsersService } from './users.service';

@Module({
  imports: [SecurityModule],
  controllers: [UsersController, RegistrationController, PasswordLinksController],
  providers: [UsersRepository, UsersService, PasswordLinksRepository, PasswordLinksService],
  exports: [UsersRepository, UsersService, PasswordLinksService],
})
export class UsersModule {}
