import { z } from 'zod';
import { MAX_DELETION_PROJECT_COUNT } from '../limits';
import { createBoundedArraySchema, datetimeSchema, idSchema } from './fields';

export const newDeletionRequestSchema = z.object({
  id: idSchema,
  requestedAt: datetimeSchema,
  projectIds: createBoundedArraySchema(idSchema, MAX_DELETION_PROJECT_COUNT),
});
export type NewDeletionRequest = z.infer<typeof newDeletionRequestSchema>;

export const deletionRequestSchema = newDeletionRequestSchema.extend({
  userId: z.string(),
  status: z.enum(['sent', 'done']),
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

export const deletionRequestListSchema = z.object({
  deletionRequests: z.array(deletionRequestSchema),
});
