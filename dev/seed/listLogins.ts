import { compact } from 'es-toolkit';
import { administrators, users } from '../accounts.json';

export interface DescribedLogin {
  email: string;
  password: string;
  description: string;
}

/** The fake server has no admin console, and so no administrator. */
export function listLogins(isFakeServer: boolean): DescribedLogin[] {
  const userLogins = users.map((user, index) => ({
    ...user,
    description: compact([
      user.role,
      index === 0 && 'with a recorded tour',
      !user.approved && 'not approved',
    ]).join(', '),
  }));
  const consoleLogins = administrators.map(login => ({ ...login, description: 'admin console' }));
  return isFakeServer ? userLogins : [...userLogins, ...consoleLogins];
}
