import { z } from 'zod';
import { MAX_TITLE_LENGTH } from '../limits';
import { DOCUMENT_MIME_TYPES } from '../mediaTypes';
import {
  createRequiredTextSchema,
  datetimeSchema,
  idSchema,
  notDeletedSchema,
  tombstoneSchema,
} from './fields';

/** The multipart fields of `POST /projects/:id/documents`, other than `file`. */
export const documentUploadSchema = z.object({
  id: idSchema,
  // macOS file names hold decomposed Hangul; the limit applies to the composed form.
  title: z.string().normalize('NFC').pipe(createRequiredTextSchema(MAX_TITLE_LENGTH)),
});
export type DocumentUpload = z.infer<typeof documentUploadSchema>;

export const documentSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  title: z.string(),
  mimeType: z.enum(DOCUMENT_MIME_TYPES),
  remoteId: idSchema,
  bytes: z.int().positive(),
  uploadedBy: z.string(),
  createdAt: datetimeSchema,
  deleted: notDeletedSchema,
});
export type ConfirmationDocument = z.infer<typeof documentSchema>;

export const documentVersionSchema = z.discriminatedUnion('deleted', [
  documentSchema,
  tombstoneSchema.extend({ projectId: idSchema }),
]);
export type DocumentVersion = z.infer<typeof documentVersionSchema>;

export const documentListSchema = z.object({ documents: z.array(documentVersionSchema) });
