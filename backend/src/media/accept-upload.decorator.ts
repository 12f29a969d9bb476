import { applyDecorators, HttpCode, HttpStatus, UseInterceptors } from '@nestjs/common';
import { ApiBody, ApiConsumes, type ApiBodyOptions } from '@nestjs/swagger';
import { z } from 'zod';
import { UploadInterceptor } from './upload.interceptor';

/** A route that takes a multipart form with the fields of `fieldsSchema` and `file`. */
export function AcceptUpload(fieldsSchema: z.ZodObject): MethodDecorator {
  const schema = z.toJSONSchema(fieldsSchema.extend({ file: z.file() }), {
    io: 'input',
    target: 'openapi-3.0',
  });
  return applyDecorators(
    HttpCode(HttpStatus.OK),
    UseInterceptors(UploadInterceptor),
    ApiConsumes('multipart/form-data'),
    ApiBody({ schema } as ApiBodyOptions),
  );
}
