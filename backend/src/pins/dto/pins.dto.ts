import { pinBatchSchema, pinListSchema } from '@ovoo/core';
import { createZodDto } from 'nestjs-zod';

export class PinBatchDto extends createZodDto(pinBatchSchema) {}
export class PinListDto extends createZodDto(pinListSchema) {}
