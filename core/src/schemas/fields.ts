import { z } from 'zod';
import { countCodePoints, removeUnstorableCharacters } from '../text';

const CANONICAL_DATETIME_LENGTH = '2026-09-01T00:00:00.000Z'.length;
const YEAR_MESSAGE = 'Year must be in 0001-9999';

function hasSupportedYear(value: string): boolean {
  return !value.startsWith('0000');
}

/** Lowercase, so that string order equals PostgreSQL's uuid order. */
export const idSchema = z.guid().toLowerCase();

export const dateSchema = z.iso.date().refine(hasSupportedYear, YEAR_MESSAGE);

/** Normalized to millisecond precision, so that string order equals time order. */
export const datetimeSchema = z.iso
  .datetime({ abort: true })
  .refine(hasSupportedYear, YEAR_MESSAGE)
  .overwrite(value =>
    value.length === CANONICAL_DATETIME_LENGTH ? value : new Date(value).toISOString(),
  );

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** Accepts an absent or null value and outputs null. */
export function createOptionalSchema<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .refine(
      // A code point is at most two UTF-16 code units, which bounds the work on oversized input.
      text => text.length <= maxLength * 2 && countCodePoints(text) <= maxLength,
      { error: `Must be at most ${maxLength} code points`, abort: true },
    )
    .refine(
      text => removeUnstorableCharacters(text) === text,
      'Must not contain NUL or a lone surrogate',
    );
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).refine(text => text.trim() !== '', 'Must not be blank');
}

/** Checks the length first: `z.array().max()` validates every item of an oversized array. */
export function createBoundedArraySchema<Item extends z.ZodType>(
  itemSchema: Item,
  maxLength: number,
): z.ZodType<z.output<Item>[]> {
  return z.preprocess((value, context) => {
    if (Array.isArray(value) && value.length > maxLength) {
      context.addIssue({
        code: 'custom',
        message: `Must have at most ${maxLength} items`,
        continue: false,
      });
    }
    return value;
  }, z.array(itemSchema).max(maxLength));
}

export const notDeletedSchema = z.literal(false).default(false);

export const tombstoneSchema = z.object({
  id: idSchema,
  deleted: z.literal(true),
  updatedAt: datetimeSchema,
});
export type Tombstone = z.infer<typeof tombstoneSchema>;
