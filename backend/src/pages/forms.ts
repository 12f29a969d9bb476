import type { Response } from 'express';
import type { z } from 'zod';
import { PageError } from './page.error';
import type { FieldErrorKey } from './translations/errors';

/** Maps the name of each invalid field to the key of its message. */
export class FieldError extends Error {
  constructor(
    readonly messageKeys: Record<string, FieldErrorKey>,
    readonly statusCode = 400,
  ) {
    super(`Invalid form fields: ${Object.keys(messageKeys).join(', ')}`);
  }
}

/** Each field that `schema` can reject must have a `fieldErrors` translation of the same name. */
export function parseForm<Form>(schema: z.ZodType<Form>, body: unknown): Form {
  const { data, error } = schema.safeParse(body ?? {});
  if (!error) return data;
  const fieldNames = error.issues.map(issue => issue.path[0] as FieldErrorKey);
  throw new FieldError(Object.fromEntries(fieldNames.map(name => [name, name])));
}

/**
 * Sets the response status and returns the view data that shows `error` in a form, with the
 * submitted values. Rethrows an error that the person cannot correct in the form.
 */
export function handleFormError(error: unknown, response: Response): object {
  const values: unknown = response.req.body;
  if (error instanceof FieldError) {
    response.status(error.statusCode);
    return { values, errors: error.messageKeys };
  }
  if (!(error instanceof PageError)) throw error;
  error.setResponseHead(response);
  return { values, formError: error };
}
