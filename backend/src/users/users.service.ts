import { Injectable } from '@nestjs/common';
import { DEFAULT_LOCALE, type Locale, type User } from '@ovoo/core';
import { FieldError } from '../pages/forms';
import { normalizeEmail, type Credentials } from '../security/credential.schemas';
import { hashPassword } from '../security/passwords';
import { UserIdsService } from './user-ids.service';
import { UsersRepository } from './users.repository';

export type NewUser = Credentials &
  Pick<User, 'displayName'> &
  Partial<Pick<User, 'role' | 'locale' | 'approved'>>;

@Injectable()
export class UsersService {
  constructor(
    private readonly userIds: UserIdsService,
    private readonly users: UsersRepository,
  ) {}

  async createUser(newUser: NewUser): Promise<User> {
    const { displayName, role = 'guide', locale = DEFAULT_LOCALE, approved = false } = newUser;
    const email = normalizeEmail(newUser.email);
    const passwordHash = await hashPassword(newUser.password);
    const user = await this.users.insertUser({
      id: await this.userIds.deriveUserId(email),
      email,
      passwordHash,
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
}
