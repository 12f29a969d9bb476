import { createValidationError } from '@ovoo/core';
import type { z } from 'zod';

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw createValidationError(result.error, input);
  return result.data;
}
