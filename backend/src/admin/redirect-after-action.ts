import { promisify } from 'node:util';
import type { Response } from 'express';
import type { FlashKey } from '../pages/translations/console';

/** Saves the session first: a browser follows a redirect before the response has ended. */
export async function redirectAfterAction(
  response: Response,
  path: string,
  flashKey?: FlashKey,
): Promise<void> {
  const { session } = response.req;
  session.flashKey = flashKey;
  await promisify(session.save.bind(session))();
  response.redirect(303, path);
}
