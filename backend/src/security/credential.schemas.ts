import { countCodePoints, createRequiredTextSchema, createTextSchema } from '@ovoo/core';
import { z } from 'zod';
import { normalizePassword } from './passwords';

export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 256;
export const MAX_DISPLAY_NAME_LENGTH = 80;
const MAX_EMAIL_LENGTH = 254;

/** NFKC maps full-width characters; the pattern removes the invisible ones that pasting adds. */
export function normalizeEmail(email: string): string {
  return email
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase();
}

// An address is never verified and cannot be changed, so a typo has to be rejected here.
export const emailSchema = z
  .string()
  .overwrite(normalizeEmail)
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email());

export const passwordSchema = z
  .string()
  .overwrite(normalizePassword)
  .pipe(createTextSchema(MAX_PASSWORD_LENGTH))
  .refine(
    password => countCodePoints(password) >= MIN_PASSWORD_LENGTH,
    `Must be at least ${MIN_PASSWORD_LENGTH} code points`,
  );

export const credentialsSchema = z.object({ email: emailSchema, password: z.string().min(1) });
export type Credentials = z.infer<typeof credentialsSchema>;

export const newPasswordSchema = z
  .object({
    password: passwordSchema,
    passwordConfirmation: z.string().overwrite(normalizePassword),
  })
  .refine(form => form.password === form.passwordConfirmation, { path: ['passwordConfirmation'] });

export const registrationSchema = newPasswordSchema.safeExtend({
  displayName: z
    .string()
    .normalize('NFC')
    .trim()
    .pipe(createRequiredTextSchema(MAX_DISPLAY_NAME_LENGTH)),
  email: emailSchema,
});
