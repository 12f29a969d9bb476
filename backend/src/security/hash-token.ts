import { createHash } from 'node:crypto';

/** One-time tokens are stored as hashes, so a database backup contains no usable token. */
export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}
