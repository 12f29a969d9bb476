import { z } from 'zod';

export const LOCALES = ['ko', 'mn'] as const;
export const localeSchema = z.enum(LOCALES);
export type Locale = z.infer<typeof localeSchema>;
export const DEFAULT_LOCALE: Locale = 'ko';

export const USER_ROLES = ['guide', 'staff'] as const;
export const userRoleSchema = z.enum(USER_ROLES);
export type UserRole = z.infer<typeof userRoleSchema>;

export const userSchema = z.object({
  id: z.guid(),
  displayName: z.string(),
  role: userRoleSchema,
  locale: localeSchema,
  approved: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const updateUserRequestSchema = userSchema.pick({ locale: true });
