import { promisify } from 'node:util';
import { UnauthorizedException } from '@nestjs/common';
import type { Request, Response } from 'express';
import type { FlashKey } from '../pages/translations/console';

/** Saving would restore a session that was signed out while this request ran, as during an upload. */
async function rejectEndedSession({ session, sessionStore }: Request): Promise<void> {
  if (await promisify(sessionStore.get.bind(sessionStore))(session.id)) return;
  await promisify(session.destroy.bind(session))();
  throw new UnauthorizedException();
}

/** Saves the session first: a browser follows a redirect before the response has ended. */
export async function redirectAfterAction(
  response: Response,
  path: string,
  flashKey?: FlashKey,
): Promise<void> {
  if (flashKey) await rejectEndedSession(response.req);
  const { session } = response.req;
  session.flashKey = flashKey;
  await promisify(session.save.bind(session))();
  response.redirect(303, path);
}
