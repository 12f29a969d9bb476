import { z } from 'zod';
import { CATEGORY_IDS } from '../categories';
import { MAX_BATCH_SIZE, MAX_MEMO_LENGTH } from '../limits';
import {
  createBoundedArraySchema,
  createTextSchema,
  dateSchema,
  datetimeSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  notDeletedSchema,
  tombstoneSchema,
} from './fields';
import { photoVersionSchema } from './photo';

/** The fields that a person enters in the pin editor. */
export const pinFieldsSchema = z.object({
  categoryId: z.enum(CATEGORY_IDS),
  lat: latitudeSchema,
  lng: longitudeSchema,
  memo: createTextSchema(MAX_MEMO_LENGTH),
});

export const pinSchema = pinFieldsSchema.extend({
  id: idSchema,
  projectId: idSchema,
  localDate: dateSchema,
  createdAt: datetimeSchema,
  updatedAt: datetimeSchema,
  deleted: notDeletedSchema,
});
export type Pin = z.infer<typeof pinSchema>;

export const pinVersionSchema = z.discriminatedUnion('deleted', [
  pinSchema,
  tombstoneSchema.extend({ projectId: idSchema }),
]);
export type PinVersion = z.infer<typeof pinVersionSchema>;

/** Request and response body of `POST /sync/pins`. */
export const pinBatchSchema = z.object({
  pins: createBoundedArraySchema(pinVersionSchema, MAX_BATCH_SIZE),
});

export const pinListSchema = z.object({
  pins: z.array(pinVersionSchema),
  photos: z.array(photoVersionSchema),
});
export type PinList = z.infer<typeof pinListSchema>;
