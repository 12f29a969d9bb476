import { idSchema, projectBatchSchema, projectListSchema } from '@ovoo/core';
import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';

export class ProjectBatchDto extends createZodDto(projectBatchSchema) {}
export class ProjectListDto extends createZodDto(projectListSchema) {}
export class ProjectPathDto extends createZodDto(z.object({ id: idSchema })) {}
