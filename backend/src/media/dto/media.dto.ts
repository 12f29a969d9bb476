import {
  idSchema,
  mediaDeletionResultSchema,
  mediaParentSchema,
  photoUploadResultSchema,
  photoUploadSchema,
} from '@ovoo/core';
import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';

export class PhotoUploadDto extends createZodDto(photoUploadSchema) {}
export class PhotoUploadResultDto extends createZodDto(photoUploadResultSchema) {}
export class MediaPathDto extends createZodDto(z.object({ remoteId: idSchema })) {}
export class MediaParentDto extends createZodDto(mediaParentSchema) {}
export class MediaDeletionResultDto extends createZodDto(mediaDeletionResultSchema) {}
