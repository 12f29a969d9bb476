import { z } from 'zod';
import { MAX_BATCH_SIZE } from '../limits';
import {
  createBoundedArraySchema,
  createOptionalSchema,
  dateSchema,
  datetimeSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
} from './fields';

export const trackPointSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  accuracyM: z.number().nonnegative(),
  altitudeM: createOptionalSchema(z.number()),
  speedMps: createOptionalSchema(z.number()),
  recordedAt: datetimeSchema,
  localDate: dateSchema,
});
export type TrackPoint = z.infer<typeof trackPointSchema>;

export const pointBatchSchema = z.object({
  points: createBoundedArraySchema(trackPointSchema, MAX_BATCH_SIZE),
});
export const pointBatchResultSchema = z.object({ insertedCount: z.int().nonnegative() });

export const pointPageQuerySchema = z.object({
  cursor: z.union([idSchema, z.literal('')]).optional(),
});
export const pointPageSchema = z.object({
  points: z.array(trackPointSchema),
  nextCursor: idSchema.nullable(),
});
export type PointPage = z.infer<typeof pointPageSchema>;
