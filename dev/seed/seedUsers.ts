import { type UserRole, userSchema } from '@ovoo/core';
import { z } from 'zod';
import { users } from '../accounts.json';
import { RecordUploader } from './RecordUploader';
import { seedTours } from './seedTours';

const seedUserSchema = userSchema
  .pick({ displayName: true, role: true, approved: true })
  .extend({ email: z.string(), password: z.string() });
export type SeedUser = z.infer<typeof seedUserSchema>;

/** The backend or the fake server. */
export interface SeedTarget {
  url: string;
  createUser(user: SeedUser): Promise<{ id: string; accessToken: string }>;
  changeRole(user: SeedUser, role: UserRole): Promise<void>;
}

/** Creates the users of accounts.json. The first gets sample tours and the others stay empty. */
export async function seedUsers(target: SeedTarget): Promise<void> {
  const [tourOwner, ...otherUsers] = z.tuple([seedUserSchema], seedUserSchema).parse(users);
  // The API accepts documents only from staff, so the owner has that role during the upload.
  const { accessToken } = await target.createUser({ ...tourOwner, role: 'staff' });
  for (const user of otherUsers) await target.createUser(user);
  await seedTours(new RecordUploader(target.url, accessToken));
  await target.changeRole(tourOwner, tourOwner.role);
}
