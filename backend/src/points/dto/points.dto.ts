import {
  pointBatchResultSchema,
  pointBatchSchema,
  pointPageQuerySchema,
  pointPageSchema,
} from '@ovoo/core';
import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';

export class PointBatchDto extends createZodDto(z.compile(pointBatchSchema)) {}
export class PointBatchResultDto extends createZodDto(pointBatchResultSchema) {}
export class PointPageQueryDto extends createZodDto(pointPageQuerySchema) {}
export class PointPageDto extends createZodDto(pointPageSchema) {}
