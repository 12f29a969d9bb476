import {
  dateSchema,
  documentUploadSchema,
  idSchema,
  projectFieldsSchema,
  projectStatusSchema,
} from '@ovoo/core';
import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { createFilterSchema, pageNumberSchema, searchSchema } from '../query.schemas';

export class ProjectFilterDto extends createZodDto(
  z.object({
    search: searchSchema,
    ownerId: createFilterSchema(idSchema),
    status: createFilterSchema(projectStatusSchema),
    fromDate: createFilterSchema(dateSchema),
    toDate: createFilterSchema(dateSchema),
    page: pageNumberSchema,
  }),
) {}

export class DocumentParametersDto extends createZodDto(
  z.object({ id: idSchema, documentId: idSchema }),
) {}

export const draftFormSchema = projectFieldsSchema.safeExtend({ ownerId: idSchema });
export type DraftForm = z.infer<typeof draftFormSchema>;

export const documentFormSchema = documentUploadSchema.pick({ title: true });
