import { createSecretKey } from 'node:crypto';
import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { JwtModule } from '@nestjs/jwt';
import { Configuration } from '../config/configuration';
import { SecurityModule } from '../security/security.module';
import { UsersModule } from '../users/users.module';
import { AccessTokenGuard } from './access-token.guard';
import { AuthorizationCodesRepository } from './authorization-codes.repository';
import { OAuthModel } from './oauth.model';
import { OAuthService } from './oauth.service';
import { SessionsRepository } from './sessions.repository';
import { SessionsService } from './sessions.service';
import { SignInController } from './sign-in.controller';
import { TokensController } from './tokens.controller';

@Module({
  imports: [
    SecurityModule,
    UsersModule,
    JwtModule.registerAsync({
      inject: [Configuration],
      useFactory: (configuration: Configuration) => ({
        // jsonwebtoken tries to parse a string secret as a public key on every verification.
        secret: createSecretKey(configuration.jwtSecret, 'utf8'),
        verifyOptions: { algorithms: ['HS256'] },
      }),
    }),
  ],
  controllers: [SignInController, TokensController],
  providers: [
    AuthorizationCodesRepository,
    OAuthModel,
    OAuthService,
    SessionsRepository,
    SessionsService,
    { provide: APP_GUARD, useClass: AccessTokenGuard },
  ],
})
export class AuthModule {}
