import type { User } from '@ovoo/core';

export type SessionNotice =
  'not_approved' | 'session_expired' | 'connection_failed' | 'storage_full' | 'sign_in_failed';

export type SessionState =
  | { status: 'restoring' }
  | { status: 'signed_out'; isSigningIn: boolean; notice: SessionNotice | null }
  | { status: 'signed_in'; user: User };

export function createSignedOutState(notice: SessionNotice | null): SessionState {
  return { status: 'signed_out', isSigningIn: false, notice };
}
