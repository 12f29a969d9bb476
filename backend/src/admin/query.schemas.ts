import { idSchema, removeUnstorableCharacters, truncateCodePoints } from '@ovoo/core';
import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';

const MAX_SEARCH_LENGTH = 254;

export const pageNumberSchema = z.coerce.number().int().min(1).catch(1);

export const searchSchema = z
  .string()
  .overwrite(removeUnstorableCharacters)
  .normalize('NFC')
  .trim()
  .overwrite(search => truncateCodePoints(search, MAX_SEARCH_LENGTH))
  .default('');

/** A form submits an unset filter as an empty string. The output is then null. */
export function createFilterSchema<Value>(schema: z.ZodType<Value>): z.ZodType<Value | null> {
  return z.preprocess(value => value || null, schema.nullable()).default(null);
}

export class IdParametersDto extends createZodDto(z.object({ id: idSchema })) {}
