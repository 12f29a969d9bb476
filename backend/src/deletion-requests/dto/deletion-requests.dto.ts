import {
  deletionRequestListSchema,
  deletionRequestSchema,
  newDeletionRequestSchema,
} from '@ovoo/core';
import { createZodDto } from 'nestjs-zod';

export class NewDeletionRequestDto extends createZodDto(newDeletionRequestSchema) {}
export class DeletionRequestDto extends createZodDto(deletionRequestSchema) {}
export class DeletionRequestListDto extends createZodDto(deletionRequestListSchema) {}
