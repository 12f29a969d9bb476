import { createHmac } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { DEFAULT_LOCALE, type Locale, type User } from '@ovoo/core';
import { v4 as createUuid } from 'uuid';
import { Configuration } from '../config/configuration';
import { FieldError } from '../pages/forms';
import { normalizeEmail, type Credentials } from '../security/credential.schemas';
import { hashPassword } from '../security/passwords';
import { UsersRepository } from './users.repository';

export type NewUser = Credentials &
  Pick<User, 'displayName'> &
  Partial<Pick<User, 'role' | 'locale' | 'approved'>>;

@Injectable()
export class UsersService {
  constructor(
    private readonly configuration: Configuration,
    private readonly users: UsersRepository,
  ) {}

  async createUser(newUser: NewUser): Promise<User> {
    const { displayName, role = 'guide', locale = DEFAULT_LOCALE, approved = false } = newUser;
    const email = normalizeEmail(newUser.email);
    const user = await this.users.insertUser({
      id: this.deriveUserId(email),
      email,
      passwordHash: await hashPassword(newUser.password),
      displayName,
      role,
      locale,
      approved,
    });
    if (!user) throw new FieldError({ email: 'emailTaken' }, 409);
    return user;
  }

  async changeLocale(user: User, locale: Locale): Promise<User> {
    await this.users.updateLocale(user.id, locale);
    return { ...user, locale };
  }

  /**
   * A phone stores its records under the user id. When a database restore loses an account, the
   * same address therefore has to register to the same id, or those records could never sync.
   */
  private deriveUserId(email: string): string {
    const hmac = createHmac('sha256', this.configuration.jwtSecret).update(`user-id:${email}`);
    return createUuid({ random: hmac.digest() });
  }
}
