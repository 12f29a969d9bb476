import { userRoleSchema } from '@ovoo/core';
import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { createFilterSchema, pageNumberSchema, searchSchema } from '../query.schemas';

export const ACCOUNT_STATUSES = ['pending', 'active', 'disabled'] as const;
export type AccountStatus = (typeof ACCOUNT_STATUSES)[number];

export class AccountFilterDto extends createZodDto(
  z.object({
    search: searchSchema,
    status: createFilterSchema(z.enum(ACCOUNT_STATUSES)),
    page: pageNumberSchema,
  }),
) {}

export class RoleDto extends createZodDto(z.object({ role: userRoleSchema })) {}
