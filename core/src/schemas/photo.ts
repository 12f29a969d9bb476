import { z } from 'zod';
import { datetimeSchema, idSchema, notDeletedSchema, tombstoneSchema } from './fields';

/** The multipart fields of `POST /media`, other than `file`. */
export const photoUploadSchema = z.object({
  id: idSchema,
  pinId: idSchema,
  takenAt: datetimeSchema,
});
export type PhotoUpload = z.infer<typeof photoUploadSchema>;

export const photoUploadResultSchema = z.object({ remoteId: idSchema });

export const photoSchema = photoUploadSchema.extend({
  remoteId: idSchema,
  width: z.int().positive(),
  height: z.int().positive(),
  bytes: z.int().positive(),
  deleted: notDeletedSchema,
});
export type Photo = z.infer<typeof photoSchema>;

export const photoVersionSchema = z.discriminatedUnion('deleted', [
  photoSchema,
  tombstoneSchema.extend({ pinId: idSchema }),
]);
export type PhotoVersion = z.infer<typeof photoVersionSchema>;

/**
 * Query of `DELETE /media/:remoteId`: `pinId` for a photo, `projectId` for a document. With it, the
 * tombstone of an id that was never uploaded appears in its parent's list.
 */
export const mediaParentSchema = z.object({
  pinId: idSchema.optional(),
  projectId: idSchema.optional(),
});
export type MediaParent = z.infer<typeof mediaParentSchema>;

/** Strict, so that a captive portal's JSON response is not parsed as an acknowledgement. */
export const mediaDeletionResultSchema = z.strictObject({});
