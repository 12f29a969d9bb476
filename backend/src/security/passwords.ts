import { hash, verify } from '@node-rs/argon2';

// OWASP's parameters for Argon2id, which is the library's default algorithm.
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** Keyboards differ in whether they emit Hangul and "й" composed or decomposed. */
export function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

export function hashPassword(password: string): Promise<string> {
  return hash(normalizePassword(password), ARGON2_OPTIONS);
}

/** Computes one hash even without `passwordHash`, so that timing does not reveal an account. */
export async function verifyPassword(
  password: string,
  passwordHash: string | undefined,
): Promise<boolean> {
  if (passwordHash !== undefined) return verify(passwordHash, normalizePassword(password));
  await hashPassword(password);
  return false;
}
