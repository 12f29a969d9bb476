import { Injectable, type ArgumentMetadata, type PipeTransform } from '@nestjs/common';
import { createValidationError } from '@ovoo/core';
import { isZodDto } from 'nestjs-zod/dto';
import type { z } from 'zod';

/** Unlike the pipe of nestjs-zod, it passes the input on to the error, which lists `recordIds`. */
@Injectable()
export class ZodValidationPipe implements PipeTransform {
  transform(value: unknown, { metatype }: ArgumentMetadata): unknown {
    if (!isZodDto(metatype)) return value;
    const result = (metatype.schema as z.ZodType).safeParse(value);
    if (!result.success) throw createValidationError(result.error, value);
    return result.data;
  }
}
