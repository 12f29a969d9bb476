import { documentListSchema, documentSchema, documentUploadSchema } from '@ovoo/core';
import { createZodDto } from 'nestjs-zod';

export class DocumentUploadDto extends createZodDto(documentUploadSchema) {}
export class DocumentDto extends createZodDto(documentSchema) {}
export class DocumentListDto extends createZodDto(documentListSchema) {}
